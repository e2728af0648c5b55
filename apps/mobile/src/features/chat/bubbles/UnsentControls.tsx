import type { ChatMessage, SendFailure } from "@chancery/client";
import type { Attachment } from "@chancery/shared";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import {
  Button,
  IconButton,
  ProgressBar,
  Text,
  useDiscardQueuedItem
} from "../../../components/ui";
import { useSession } from "../../../hooks";
import {
  translateFailure,
  translateFieldError,
  useFormatters
} from "../../../i18n";
import { createStyles, radius, spacing } from "../../../styles";
import { getMessageAttachment } from "../message-attachments";

/** A smaller upload ends before its progress could be read, so the panel would only flicker. */
const MIN_PROGRESS_BYTES = 256 * 1024;

/** Under an unsent message: why it failed, or the progress of its upload. */
export function UnsentControls({
  message
}: {
  message: ChatMessage;
}): ReactNode {
  const attachment = getMessageAttachment(message);
  if (message.failure) {
    return <FailurePanel messageId={message.id} failure={message.failure} />;
  }
  if (!attachment || attachment.size < MIN_PROGRESS_BYTES) return null;
  return <UploadPanel messageId={message.id} attachment={attachment} />;
}

function FailurePanel({
  messageId,
  failure
}: {
  messageId: string;
  failure: SendFailure;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sendQueue } = useSession();
  const discardItem = useDiscardQueuedItem();
  const [fieldError] = Object.values(failure.fields ?? {});
  const reason = fieldError
    ? translateFieldError(t, fieldError, failure.params)
    : translateFailure(t, failure);
  return (
    <View style={styles.panel}>
      <Text role="alert" variant="caption" color="danger" style={styles.reason}>
        {t("chatScreens.unsent.failed", { reason })}
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="text"
          label={t("common.discard")}
          onPress={() => discardItem(messageId)}
        />
        <Button
          variant="text"
          label={t("chatScreens.unsent.resend")}
          onPress={() => sendQueue.resendItem(messageId)}
        />
      </View>
    </View>
  );
}

function UploadPanel({
  messageId,
  attachment: { id, name, size }
}: {
  messageId: string;
  attachment: Attachment;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatFileSize } = useFormatters();
  const discardItem = useDiscardQueuedItem();
  const progress = useStore(
    useSession().sendQueue.store,
    ({ items, uploadProgress }) =>
      items.some(item => item.uploadedFileIds.includes(id))
        ? 1
        : uploadProgress[id]
  );
  return (
    <View style={[styles.panel, styles.upload]}>
      <View style={styles.progress}>
        <ProgressBar
          label={t("files.uploading", { name })}
          progress={progress ?? 0}
        />
        <Text variant="footnote" color="textSecondary">
          {progress === undefined
            ? t("common.queue.waiting")
            : t("files.uploadProgress", {
                percent: Math.round(progress * 100),
                size: formatFileSize(size)
              })}
        </Text>
      </View>
      <IconButton
        icon={X}
        color="textSecondary"
        label={t("files.cancelUpload", { name })}
        onPress={() => discardItem(messageId)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    width: 260,
    maxWidth: "78%",
    alignSelf: "flex-end",
    borderRadius: radius.xs,
    backgroundColor: colors.surface
  },
  reason: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end"
  },
  upload: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md
  },
  progress: { flex: 1, gap: spacing.xs, paddingTop: spacing.xs }
}));
