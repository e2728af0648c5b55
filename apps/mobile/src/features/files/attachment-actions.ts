import type { Attachment } from "@chancery/shared";
import type { IconComponent } from "../../components/ui";
import type { TranslationKey } from "../../i18n";

export interface AttachmentAction {
  labelKey: TranslationKey;
  icon: IconComponent;
  /** A hook that returns the press handler, which may be async. */
  useHandler: () => (attachment: Attachment) => unknown;
}

/** In the More menu of every viewer that shows an attachment. */
export const attachmentActions: AttachmentAction[] = [];
