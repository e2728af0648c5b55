import type { mail as english } from "../en/mail";

export const mail: typeof english = {
  text: {
    title: "邮件",
    folders: {
      inbox: "收件箱",
      sent: "已发送",
      drafts: "草稿箱",
      trash: "已删除"
    },
    empty: {
      inbox: "还没有邮件，给同事写一封吧。",
      sent: "还没有发出邮件，给同事写一封吧。",
      drafts: "没有草稿，未写完的邮件会自动保存在这里。",
      trash: "没有已删除的邮件。"
    },
    compose: "写邮件",
    openInbox: "打开收件箱",
    search: "搜索邮件",
    me: "我",
    unread: "未读",
    hasAttachments: "有附件",
    noSubject: "（无主题）",
    noRecipients: "（无收件人）",
    nameSeparator: "、",
    namesAndMore: "{{names}}及另外 {{count, number}} 人",
    toNames: "发给 {{names}}",
    labeledValue: "{{label}}：{{value}}",
    mailCount: "{{count, number}} 封邮件",
    markRead: "标为已读",
    markUnread: "标为未读",
    markedRead: "已标为已读",
    markedUnread: "已标为未读",
    moveToTrash: "删除",
    movedToTrash: "已移至“已删除”",
    restore: "恢复",
    restored: "已恢复",
    deleteForGood: "彻底删除",
    deleteTitle_one: "彻底删除这封邮件？",
    deleteTitle_other: "彻底删除这 {{count, number}} 封邮件？",
    deleteMessage: "删除后无法恢复，其他人的邮件不受影响。",
    deleted: "已彻底删除",
    emptyTrash: "清空",
    emptyTrashTitle: "彻底删除“已删除”中的全部邮件？",
    trashHint: "邮件会保留在这里，直到您彻底删除。",
    showEarlier: "显示更早的邮件",
    reply: "回复",
    replyAll: "回复全部",
    forward: "转发",
    forwardedMail: "---------- 转发的邮件 ----------",
    replyTo: "回复 {{names}}",
    replyPlaceholder: "输入回复内容",
    sendReply: "发送回复",
    openEditor: "打开完整编辑页",
    quickReplies: { received: "收到", willHandle: "马上办理", agreed: "同意" },
    newMail: "新邮件",
    fields: {
      from: "发件人",
      date: "时间",
      to: "收件人",
      cc: "抄送",
      subject: "主题",
      body: "正文",
      attachments: "附件"
    },
    choosePeople: "从通讯录选择",
    attachmentHint: "每个文件不超过 {{size}}。",
    savedOnPhone: "已保存在本机",
    draftSaved: "草稿已保存",
    discardDraft: "删除草稿",
    discardTitle: "删除这份草稿？",
    discardMessage: "草稿将从您的所有设备上删除。",
    mailSent: "邮件已发送",
    sending: "正在发送…",
    sendsWhenOnline: "恢复联网后将自动发送这封邮件。",
    sendRefused: "有一封邮件未能发送，已退回草稿箱。",
    draftProblems_one: "有一份草稿需要处理。",
    draftProblems_other: "有 {{count, number}} 份草稿需要处理。",
    review: "查看"
  },
  errors: {
    mail_recipient_required: "请至少选择一位收件人。",
    mail_already_sent: "这封邮件的较早版本已经发出，当前版本未发送。",
    mail_draft_conflict:
      "这份草稿已在其他设备上被修改或删除，当前版本已另行保存。",
    mail_wrong_folder: "这封邮件不能移到该文件夹。"
  },
  notifications: {
    mail_received: { title: "来自 {{name}} 的邮件", body: "{{subject}}" }
  }
};
