import type { announcements as english } from "../en/announcements";

export const announcements: typeof english = {
  text: {
    title: "公告",
    detailTitle: "公告详情",
    newTitle: "新建公告",
    scopes: { all: "全部", unread: "未读", own: "我发布的" },
    empty: {
      all: "你所在的部门还没有公告。",
      unread: "所有公告都已读完。",
      own: "你还没有发布过公告。"
    },
    read: "已读",
    unread: "未读",
    reminder: "提醒查看",
    withdrawn: "已撤回",
    hasAttachments: "有附件",
    audience: "发布范围：{{names}}",
    nameSeparator: "、",
    fields: { units: "发布范围", title: "标题", body: "正文", files: "附件" },
    unitsHint: "所选部门包含其全部下级部门。",
    draftHint: "发布之前，草稿会保存在这部手机上。",
    continueDraft: "继续编辑草稿",
    publish: "发布",
    publishTitle: "发布这条公告？",
    publishMessage:
      "所选部门的全体成员都会收到通知。发布后可以撤回，但不能修改。",
    published: "公告已发布",
    withdraw: "撤回",
    withdrawTitle: "撤回这条公告？",
    withdrawMessage: "撤回后，公告及其附件仅发布人可见。",
    withdrawDone: "公告已撤回",
    withdrawnNotice: "{{name}}已于 {{time}} 撤回，仅你本人可见。",
    republish: "修改后重新发布",
    receiptsTitle: "阅读情况",
    readCount: "{{readCount, number}}/{{recipientCount, number}} 人已读",
    statusTab: "{{label}}（{{count, number}}）",
    receiptsVisibility: "阅读情况仅你本人可见",
    noRecipients: {
      read: "还没有人阅读。",
      unread: "所有人都已阅读。"
    },
    remind_one: "提醒 1 人",
    remind_other: "提醒 {{count, number}} 人",
    reminded_one: "已提醒 1 人",
    reminded_other: "已提醒 {{count, number}} 人",
    nextReminder: "{{time}} 之后可再次提醒。"
  },
  errors: {
    announcement_already_published:
      "这份草稿的较早版本已经发布。再次发布将新增一条公告。",
    announcement_outside_scope: "只能选择本部门或其下级部门。",
    announcement_withdrawn: "这条公告已被撤回。",
    announcement_reminded_recently: "每小时只能提醒一次。"
  },
  notifications: {
    announcement_published: { title: "{{name}}发布了公告", body: "{{title}}" },
    announcement_reminder: {
      title: "{{name}}提醒你查看公告",
      body: "{{title}}"
    }
  }
};
