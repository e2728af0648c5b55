import type { CodePurpose, CodeRequest } from "../../repository/accounts/codes";

interface CodeMailTemplate {
  ttlMinutes: number;
  subject: string;
  getInstructions(request: CodeRequest): string[];
}

// The recipient's language is unknown before activation, so each mail has both.
export const CODE_MAIL_TEMPLATES: Record<CodePurpose, CodeMailTemplate> = {
  activation: {
    ttlMinutes: 72 * 60,
    subject: "Activate your Chancery account / 激活您的 Chancery 账号",
    getInstructions: ({ workId }) => [
      `Open Chancery, choose "Activate account", and enter your work ID (${workId}) with this code. It is valid for 72 hours.`,
      `请打开 Chancery，选择“激活账号”，输入工号（${workId}）和以下验证码。验证码 72 小时内有效。`
    ]
  },
  reset: {
    ttlMinutes: 15,
    subject: "Reset your Chancery password / 重置您的 Chancery 密码",
    getInstructions: () => [
      "Enter this code in Chancery to choose a new password. It is valid for 15 minutes. If you did not ask for it, ignore this mail.",
      "请在 Chancery 中输入以下验证码以设置新密码。验证码 15 分钟内有效。如非本人操作，请忽略此邮件。"
    ]
  },
  email_change: {
    ttlMinutes: 72 * 60,
    subject: "Confirm your new e-mail address / 确认您的新邮箱",
    getInstructions: ({ pendingEmail }) => [
      `An admin asked to change your Chancery e-mail address to ${pendingEmail}. Only if that address is yours, confirm it in the app, or enter this code under "Confirm new e-mail" on the sign-in screen. It is valid for 72 hours.`,
      `管理员申请将您的 Chancery 邮箱改为 ${pendingEmail}。如该邮箱确为您本人所有，请在应用内确认，或在登录页的“确认新邮箱”中输入以下验证码。验证码 72 小时内有效。`
    ]
  }
};

export function formatCodeMailText(request: CodeRequest, code: string): string {
  const instructions =
    CODE_MAIL_TEMPLATES[request.purpose].getInstructions(request);
  return [
    ...instructions,
    code,
    "Never give this code to anyone, not even an admin.\n请勿将验证码告知任何人，包括管理员。\n"
  ].join("\n\n");
}
