import type { files as english } from "../en/files";

export const files: typeof english = {
  text: {},
  errors: {
    invalid_file_name: "名称不能包含 / 或 \\，也不能只有句点。",
    file_too_large: "单个文件不能超过 {{megabytes}} MB。",
    attachment_too_large: "有文件过大，无法在此添加。",
    attachment_wrong_kind: "此处不能添加这种类型的文件。",
    attachment_unavailable: "有文件已失效，请移除后重新添加。",
    too_many_attachments: "文件数量过多，请移除部分文件。",
    preview_pending: "预览仍在生成中。",
    preview_locked: "此文件有密码保护，无法预览。",
    preview_damaged: "此文件已损坏，或实际类型与名称不符。",
    preview_empty: "此文件没有内容。",
    preview_too_large: "此文件过大或过于复杂，无法预览。",
    preview_needs_libreoffice:
      "服务器需要安装 LibreOffice 才能预览此文件，请联系管理员。",
    preview_unsupported: "此类型的文件不支持预览。",
    upload_incomplete: "上传已中断，请重试。",
    storage_full: "服务器存储空间不足，请联系管理员。"
  }
};
