import type { apps as english } from "../en/apps";

export const apps: typeof english = {
  text: {
    title: "第三方应用",
    register: "登记应用",
    empty: "还没有应用，登记一个吧。",
    disabled: "已停用",
    form: {
      editTitle: "编辑应用",
      submit: "登记",
      saved: "应用已保存",
      name: "名称",
      entryUrl: "网址",
      entryUrlHint: "应用的首页地址，须以 https:// 开头。",
      icon: "图标",
      chooseIcon: "选择图片",
      removeIcon: "移除图标",
      allowedUnits: "可用部门",
      allowedUnitsHint: "包含所选部门的下级部门。",
      enabled: "启用",
      enabledHint: "在工作台中显示",
      privacyNote:
        "成员打开应用时，应用会获得其姓名和工号，但无法读取 Chancery 中的任何内容。"
    },
    credentials: {
      title: "供应用开发者使用",
      appId: "应用 ID",
      secret: "密钥",
      dialogTitle: "请立即复制密钥",
      dialogMessage:
        "密钥只显示这一次。请将 ID 和密钥交给“{{name}}”的运维人员，不要告知他人。",
      rotate: "更换密钥",
      rotateTitle: "更换密钥？",
      rotateMessage:
        "在“{{name}}”的服务器配置新密钥之前，所有人都无法登录该应用。",
      rotateConfirm: "更换"
    },
    remove: "移除应用",
    removeTitle: "移除“{{name}}”？",
    removeMessage:
      "应用将从所有人的工作台中消失，其 ID 和密钥随即失效。此操作无法撤销。",
    viewer: {
      reload: "重新加载",
      loadFailed: "无法加载“{{name}}”。请重试，或联系管理员。",
      unavailable: "你已无法使用此应用。",
      linkBlocked: "此链接将离开应用，前往 {{origin}}。",
      linkUnsupported: "无法在此处打开该链接。",
      openInBrowser: "用浏览器打开"
    }
  },
  errors: {
    app_entry_url_invalid: "请输入以 https:// 开头且不含用户名和密码的网址。",
    app_units_required: "请至少选择一个部门。",
    app_credentials_invalid: "应用 ID 或密钥不正确。",
    handoff_token_invalid: "登录已失效，请重新打开应用。"
  }
};
