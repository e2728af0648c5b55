import type { profile as english } from "../en/profile";

export const profile: typeof english = {
  text: {
    myProfile: "个人资料",
    photo: {
      title: "头像",
      change: "更换头像",
      take: "拍照",
      choose: "从相册选择",
      remove: "移除头像"
    },
    emailChange: {
      title: "这是你的新邮箱吗？",
      explanation:
        "管理员申请更换你的邮箱 {{email}}。重置密码的验证码将发送至新邮箱，请确认它属于你本人后再接受。",
      accept: "接受",
      decline: "拒绝",
      declined: "你的邮箱保持不变。"
    },
    preferences: "偏好设置",
    language: {
      title: "语言",
      options: { system: "跟随系统", en: "English", "zh-CN": "简体中文" }
    },
    theme: {
      title: "外观",
      options: { system: "跟随系统", light: "浅色", dark: "深色" }
    },
    notifications: {
      title: "通知",
      categoriesTitle: "接收以下通知",
      categoriesHint: "已设为免打扰的聊天仅在有人提到你时通知。",
      remindersOnlyHint:
        "当前版本仅提供日程提醒。请打开 Chancery 查看新的消息、审批和邮件。",
      categories: {
        chat: "消息",
        approval: "审批",
        mail: "邮件",
        announcement: "公告",
        calendar: "日程",
        workLog: "工作日志"
      },
      hiddenBodies: {
        chat: "你有一条新消息。",
        approval: "审批有新动态。",
        mail: "你有一封新邮件。",
        announcement: "有一则公告待阅读。",
        calendar: "日程有新动态。",
        workLog: "工作日志有新动态。"
      },
      previews: "显示通知详情",
      previewsHint: "通知详情包含姓名和内容，他人可能会在你的屏幕上看到。",
      blocked: "手机已禁止 Chancery 发送通知。",
      allow: "去开启",
      groupMessage: "{{name}}：{{text}}",
      mention: "{{name}}提到了你：{{text}}"
    },
    security: "安全与隐私",
    lock: {
      title: "生物识别锁",
      unlockWith: {
        faceId: "使用面容 ID 解锁",
        touchId: "使用触控 ID 解锁",
        generic: "使用指纹或面容解锁"
      },
      offerTitle: "开启生物识别锁？",
      offerMessage:
        "每次打开 Chancery 时需验证面容或指纹，也可以使用密码。你可以随时在“我”页面中更改。",
      turnOn: "开启",
      notNow: "暂不开启",
      prompt: "请验证身份",
      locked: "Chancery 已锁定",
      unlockWithPassword: "使用密码解锁"
    },
    password: {
      title: "修改密码",
      description: "设置新密码后，其他设备将退出登录。",
      current: "当前密码"
    },
    devices: {
      title: "登录设备",
      current: "本机",
      others: "其他设备",
      noOthers: "你没有在其他设备上登录。",
      hint: "如有不认识的设备，请将其退出并修改密码。",
      unnamed: "未命名设备",
      signedInAt: "登录时间：{{time}}",
      activeAt: "最近活跃：{{time}}",
      signOut: "退出 {{name}}",
      signOutTitle: "让 {{name}} 退出登录？",
      signOutMessage: "该设备将立即无法访问你的账号。"
    },
    unsent: {
      title: "未发送内容",
      empty: "没有等待发送的内容。",
      labeledText: "{{label}}：{{text}}",
      messageTo: "发给{{name}}",
      kinds: {
        message: "消息",
        approvals: "申请",
        checkIns: "外勤签到",
        drive: "云盘上传",
        mail: "邮件",
        mailDraft: "邮件草稿",
        other: "更改"
      }
    },
    about: { title: "关于", version: "版本", server: "服务器" },
    signOut: {
      action: "退出登录",
      title: "退出登录？",
      message: "本机的聊天、邮件和文件将被清除，服务器上的数据不受影响。",
      unsentWarning_one:
        "有 1 项未发送内容或草稿仅保存在本机，退出登录后将被清除。",
      unsentWarning_other:
        "有 {{count}} 项未发送内容或草稿仅保存在本机，退出登录后将被清除。",
      eraseAndSignOut: "清除并退出"
    },
    crash: {
      title: "出现问题",
      description: "Chancery 遇到了问题。未发送的内容和草稿仍保存在本机。",
      retry: "重试",
      hint: "如果问题反复出现，请联系管理员。\n当前版本：{{version}}"
    }
  },
  errors: { avatar_unreadable: "无法读取这张图片，请另选一张。" }
};
