import type { chatScreens as english } from "../en/chat-screens";

export const chatScreens: typeof english = {
  text: {
    chat: "聊天",
    newChat: "发起聊天",
    startChat: "开始聊天",
    messagePerson: "发消息",
    connecting: "连接中…",
    unknownPerson: "一位同事",
    forwarded: "转发",
    labeledText: "{{label}} · {{text}}",
    memberCount_one: "1 名成员",
    memberCount_other: "{{count}} 名成员",
    newMessageCount_one: "1 条新消息",
    newMessageCount_other: "{{count}} 条新消息",
    peerDisabled: "{{name}}的账号已停用。你可以查看聊天记录，但无法发送消息。",
    notMember: "你已不在该群聊中，无法查看或发送消息。",
    backToMessages: "返回消息列表",
    kinds: {
      image: "图片",
      video: "视频",
      file: "文件",
      voice: "语音",
      card: "名片"
    },
    list: {
      search: "搜索聊天",
      empty: "还没有聊天，发起一个吧。",
      senderAndText: "{{name}}：{{text}}",
      draftMark: "[草稿]",
      failedMark: "[发送失败]",
      mentionMark: "[有人@我]",
      pin: "置顶",
      unpin: "取消置顶",
      pinned: "已置顶",
      mute: "免打扰",
      unmute: "取消免打扰",
      muted: "已开启免打扰",
      clearBadge: "清除未读"
    },
    newGroup: {
      title: "新建群聊",
      message: "包括你在内共 {{count}} 人。群名称可以不填。",
      create: "创建"
    },
    picker: {
      title: "发送给",
      fromDirectory: "从通讯录选择",
      recipients_one: "发送给：{{names}}",
      recipients_other: "发送给 {{count}} 个聊天：{{names}}",
      sending_one: "正在发送到 1 个聊天",
      sending_other: "正在发送到 {{count}} 个聊天",
      queued: "网络恢复后将自动发送。"
    },
    timeline: {
      label: "聊天记录",
      empty: "还没有消息，在下方发送第一条吧。",
      newMessages: "以下为新消息",
      pageFailed: "加载失败，点按重试。",
      jumpToLatest: "回到最新消息",
      jumpToUnread: "查看第一条新消息",
      jumpToMention: "查看提到我的消息"
    },
    system: {
      you: "你",
      nameSeparator: "、",
      namesAndMore: "{{names}}及另外 {{count}} 人",
      own: {
        recalled: "你撤回了一条消息",
        group_created: "你创建了群聊",
        group_renamed: "你将群名称改为“{{target}}”",
        members_added: "你邀请{{target}}加入了群聊",
        member_removed: "你将{{target}}移出了群聊",
        member_left: "你退出了群聊",
        owner_changed: "你已成为群主"
      },
      other: {
        recalled: "{{actor}}撤回了一条消息",
        group_created: "{{actor}}创建了群聊",
        group_renamed: "{{actor}}将群名称改为“{{target}}”",
        members_added: "{{actor}}邀请{{target}}加入了群聊",
        member_removed: "{{actor}}将{{target}}移出了群聊",
        member_left: "{{actor}}退出了群聊",
        owner_changed: "{{actor}}已成为群主"
      }
    },
    quote: {
      recalled: "引用的消息已被撤回。",
      hidden: "引用的消息发送于你入群之前。"
    },
    receipts: {
      sent: "已发送",
      read: "已读",
      unread: "未读",
      unreadCount: "{{count}}人未读",
      title: "{{count}}/{{total}} 人已读",
      hasLeft: "已退群",
      tabs: { read: "已读（{{count}}）", unread: "未读（{{count}}）" },
      empty: { read: "还没有人读过这条消息。", unread: "所有人都已读。" }
    },
    reactions: {
      title: "表情回应",
      add: "回应 {{emoji}}",
      remove: "取消回应 {{emoji}}",
      count: "{{emoji}} {{count}} 人",
      countWithOwn: "{{emoji}} {{count}} 人，包括你"
    },
    actions: {
      title: "消息操作",
      reply: "回复",
      forward: "转发",
      recall: "撤回"
    },
    unsent: { failed: "发送失败。{{reason}}", resend: "重新发送" },
    composer: {
      label: "消息",
      mention: "选择要提醒的人",
      cancelReply: "取消回复",
      replyingToEarlier: "回复一条较早的消息",
      tooLong:
        "这条消息有 {{length, number}} 个字符，请缩短到 {{limit, number}} 个以内或分条发送。"
    },
    attach: {
      title: "添加附件",
      library: "相册",
      camera: "拍照",
      video: "拍视频",
      chooseCard: "发送名片"
    },
    details: {
      title: "聊天详情",
      pin: "置顶聊天",
      mute: "消息免打扰",
      rename: "修改群名称",
      groupName: "群名称",
      members: "群成员",
      owner: "群主",
      addMembers: "添加成员",
      allMembers: "查看全部 {{count}} 名成员",
      searchMembers: "搜索群成员",
      historyHint: "新成员看不到入群前的消息。",
      removeTitle: "将{{name}}移出群聊？",
      removeMessage: "对方将无法再查看该群聊及其消息。",
      leave: "退出群聊",
      confirmLeave: "退出",
      leaveTitle: "退出该群聊？",
      leaveMessage: "退出后将无法再查看群消息。",
      leaveAsOwnerMessage:
        "退出后将无法再查看群消息，入群最早的成员将成为群主。"
    }
  }
};
