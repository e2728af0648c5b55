import type { Attachment } from "@chancery/shared";
import HardDrive from "lucide-react-native/icons/hard-drive";
import type { IconComponent } from "../../components/ui";
import type { TranslationKey } from "../../i18n";
import { useDriveAttachmentPicker } from "../drive";

export interface FileLimits {
  maxCount: number;
  /** For each file. */
  maxBytes: number;
}

export interface AttachmentSource {
  labelKey: TranslationKey;
  icon: IconComponent;
  /** A hook that returns the picker. It resolves with the user's unattached attachments, or none. */
  usePicker: () => (limits: FileLimits) => Promise<Attachment[]>;
}

/** Offered after the phone's own sources wherever a form takes any type of file. */
export const attachmentSources: AttachmentSource[] = [
  {
    labelKey: "drive.picker.fromDrive",
    icon: HardDrive,
    usePicker: useDriveAttachmentPicker
  }
];
