import type { Attachment } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheetRow, type PressHandler } from "../../components/ui";
import type { AttachmentAction } from "./attachment-actions";

interface AttachmentActionRowProps extends AttachmentAction {
  attachment: Attachment;
  onSelect: (handler: PressHandler) => void;
}

export function AttachmentActionRow({
  labelKey,
  icon,
  useHandler,
  attachment,
  onSelect
}: AttachmentActionRowProps): ReactNode {
  const { t } = useTranslation();
  const handleAttachment = useHandler();
  return (
    <ActionSheetRow
      label={t(labelKey)}
      icon={icon}
      onPress={() => onSelect(() => handleAttachment(attachment))}
    />
  );
}
