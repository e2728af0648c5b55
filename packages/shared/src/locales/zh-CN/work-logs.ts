import type { workLogs as english } from "../en/work-logs";

export const workLogs: typeof english = {
  text: {
    title: "工作日志",
    detailTitle: "日志详情",
    write: "写日志",
    newTitle: "新建日志",
    editTitle: "编辑日志",
    scopes: { own: "我的", received: "我收到的" },
    empty: {
      own: "还没有日志，记录一下今天的工作吧。",
      received: "同事发给你的日志会显示在这里。"
    },
    periods: { day: "日报", week: "周报", month: "月报" },
    kinds: { day: "日报", week: "周报", month: "月报" },
    previous: { day: "前一天", week: "上一周", month: "上个月" },
    next: { day: "后一天", week: "下一周", month: "下个月" },
    sections: { done: "已完成工作", planned: "工作计划", issues: "存在问题" },
    placeholders: {
      done: "完成了哪些工作？",
      planned: "下一步做什么？（选填）",
      issues: "需要哪些协调和帮助？（选填）"
    },
    shareWith: "接收人",
    sharedWith: "接收人",
    visibility: "仅你本人和所选接收人可见，管理员也无法查看。",
    private: "仅自己可见",
    readCount: "{{readCount}}/{{recipientCount}} 人已读",
    read: "已读",
    unread: "未读",
    markAllRead: "全部标为已读",
    submittedAt: "{{time}} 提交",
    editedAt: "{{time}} 修改",
    draft: "草稿",
    queued: "已保存，联网后将自动发送。",
    unsentEdit: "你的最新修改尚未发送。",
    deleteTitle: "删除这篇日志？",
    deleteMessage: "删除后，你和所有接收人都将无法查看。",
    deleted: "日志已删除"
  },
  errors: {
    work_log_deleted: "这篇日志已被删除。可选择“编辑”，作为新日志发送。"
  },
  notifications: {
    work_log_received: { title: "{{name}}的工作日志", body: "{{excerpt}}" }
  }
};
