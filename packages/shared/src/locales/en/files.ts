export const files = {
  text: {},
  errors: {
    invalid_file_name: "A name cannot contain / or \\, or be only dots.",
    file_too_large: "A file can be at most {{megabytes}} MB.",
    attachment_too_large: "One of the files is too large to attach here.",
    attachment_wrong_kind: "This type of file cannot be attached here.",
    attachment_unavailable:
      "One of the files is no longer available. Remove it and attach it again.",
    too_many_attachments: "There are too many files. Remove some.",
    preview_pending: "The preview is still being prepared.",
    preview_locked:
      "This file is protected by a password, so it has no preview.",
    preview_damaged:
      "This file is damaged, or is not of the type that its name says.",
    preview_empty: "This file is empty.",
    preview_too_large: "This file is too large or too complex to preview.",
    preview_needs_libreoffice:
      "The server needs LibreOffice to preview this file. Ask your admin.",
    preview_unsupported: "This type of file has no preview.",
    upload_incomplete: "The upload was interrupted. Try again.",
    storage_full: "The server has no space for this file. Tell your admin."
  }
};
