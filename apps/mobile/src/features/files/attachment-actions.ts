import type { Attachment } from "@chancery/shared";
import HardDriveDownload from "lucide-react-native/icons/hard-drive-download";
import type { IconComponent } from "../../components/ui";
import type { TranslationKey } from "../../i18n";
import { useSaveToDrive } from "../drive";

export interface AttachmentAction {
  labelKey: TranslationKey;
  icon: IconComponent;
  /** A hook that returns the press handler, which may be async. */
  useHandler: () => (attachment: Attachment) => unknown;
}

/** In the More menu of every viewer that shows an attachment. */
export const attachmentActions: AttachmentAction[] = [
  {
    labelKey: "drive.picker.saveToDrive",
    icon: HardDriveDownload,
    useHandler: useSaveToDrive
  }
];
