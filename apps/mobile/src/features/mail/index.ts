export { MailDraftSync } from "./drafts/MailDraftSync";
export { MailSearchHitRow } from "./list/MailSearchHitRow";
export { mailPersonAction, useComposeMail } from "./use-compose-mail";
export { useUnreadMailCount } from "./use-unread-mail-count";
