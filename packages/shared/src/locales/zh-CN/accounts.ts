import type { accounts as english } from "../en/accounts";

export const accounts: typeof english = {
  text: {
    signIn: "登录",
    login: "工号或邮箱",
    password: "密码",
    newPassword: "新密码",
    newPasswordHint: "至少 {{limit}} 个字符，可以使用一句短语。",
    code: "验证码",
    requestNewCode: "重新发送验证码",
    codeRequested: "如果该账号存在，新的验证码已发出。",
    passwordSaved: "密码已保存。",
    sessionExpired: "登录已失效，请重新登录。未发送的内容已保留。",
    lockedUntil: "错误次数过多，账号已锁定，{{time}} 解锁。",
    server: {
      title: "欢迎使用",
      description: "请输入单位提供的服务器地址。",
      address: "服务器地址",
      connect: "连接",
      change: "更换服务器",
      changeTitle: "更换服务器？",
      changeMessage: "本机保存的当前服务器数据将全部清除，包括未发送的内容。",
      changeConfirm: "清除并更换"
    },
    activation: {
      title: "激活账号",
      description: "请输入邀请邮件中的验证码，并设置密码。",
      submit: "激活并登录"
    },
    forgotPassword: {
      link: "忘记密码？",
      title: "忘记密码",
      description: "我们会向你账号的邮箱发送验证码。",
      submit: "发送验证码",
      enterCode: "我已有验证码"
    },
    reset: {
      title: "重置密码",
      description:
        "如果该账号存在，验证码已发送至其邮箱，15 分钟内有效。设置新密码后，其他设备将退出登录。",
      submit: "保存并登录"
    },
    confirmEmail: {
      title: "确认新邮箱",
      description:
        "管理员修改你的邮箱后，验证码会发送至原邮箱。请确认邮件中的新邮箱属于你本人，再输入验证码。",
      confirmed: "新邮箱已确认。"
    }
  },
  errors: {
    server_address_not_https: "地址必须使用 https。",
    server_address_invalid: "请输入类似 chancery.example.gov 的地址。",
    server_not_found: "该地址没有可用的 Chancery 服务器，请检查地址和网络。"
  }
};
