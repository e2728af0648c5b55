import type { FormFile } from "@chancery/client";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, ProgressBar, Text } from "../../../components/ui";
import { translateError, useFormatters } from "../../../i18n";
import { spacing } from "../../../styles";
import { AttachmentRow } from "../AttachmentRow";
import { useDraftUpload } from "./use-draft-upload";

const TEXT_INSET = 68;

interface UploadRowProps {
  file: FormFile;
  onRemove: () => void;
}

export function UploadRow({ file, onRemove }: UploadRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { state, retryUpload } = useDraftUpload(file);
  const { name } = file;

  function renderStatus(): ReactNode {
    const size = formatFileSize(file.size);
    switch (state.status) {
      case "uploaded":
        return size;
      case "waiting":
        return t("files.uploadWaiting");
      case "uploading":
        return t("files.uploadProgress", {
          percent: Math.floor(state.progress * 100),
          size
        });
      case "failed":
        return (
          <Text variant="caption" color="danger">
            {translateError(t, state.error)}
          </Text>
        );
    }
  }

  return (
    <View>
      <AttachmentRow
        file={file}
        subtitle={renderStatus()}
        accessory={
          <>
            {state.status === "failed" && (
              <IconButton
                icon={RotateCw}
                color="accent"
                label={t("files.retryUpload", { name })}
                onPress={retryUpload}
              />
            )}
            <IconButton
              icon={X}
              color="textSecondary"
              label={t(
                state.status === "uploading"
                  ? "files.cancelUpload"
                  : "common.removeNamed",
                { name }
              )}
              onPress={onRemove}
            />
          </>
        }
      />
      {state.status === "uploading" && (
        <View style={styles.progress}>
          <ProgressBar
            label={t("files.uploading", { name })}
            progress={state.progress}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: "absolute",
    left: TEXT_INSET,
    right: TEXT_INSET,
    bottom: spacing.xs
  }
});
