import type { FormFile } from "@chancery/client";
import Camera from "lucide-react-native/icons/camera";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  FieldFrame,
  useField,
  type FieldProps
} from "../../../components/form";
import { Icon, ProgressBar, Text, Touchable } from "../../../components/ui";
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  sizes,
  spacing
} from "../../../styles";
import { PhotoGrid, PhotoGridCell } from "../pictures/PhotoGrid";
import { useDraftUpload } from "./use-draft-upload";
import { useFileList } from "./use-file-list";

interface PhotoOverlayProps {
  file: FormFile;
  /** The photo's accessible name. */
  name: string;
  onRemove: () => void;
}

function PhotoOverlay({ file, name, onRemove }: PhotoOverlayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, retryUpload } = useDraftUpload(file);
  return (
    <>
      <Touchable
        feedback="scale"
        aria-label={t("common.removeNamed", { name })}
        onPress={onRemove}
        style={[styles.cornerButton, styles.remove]}
      >
        <View style={styles.badge}>
          <Icon icon={X} size={sizes.iconSmall} strokeWidth={2.5} />
        </View>
      </Touchable>
      {state.status === "failed" && (
        <Touchable
          feedback="scale"
          aria-label={t("files.retryUpload", { name })}
          onPress={retryUpload}
          style={[styles.cornerButton, styles.retry]}
        >
          <View style={[styles.badge, styles.failureBadge]}>
            <Icon icon={RotateCw} size={sizes.iconSmall} color="onAccent" />
          </View>
        </Touchable>
      )}
      {state.status === "uploading" && (
        <View style={styles.progress}>
          <ProgressBar
            label={t("files.uploading", { name })}
            progress={state.progress}
          />
        </View>
      )}
    </>
  );
}

/** The value is a `FormFile[]` of pictures. */
export function PhotoGridField<Values extends FieldValues, Output>({
  label,
  hint,
  maxCount,
  ...binding
}: FieldProps<Values, Output> & { maxCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange, error } = useField<FormFile[], Values, Output>(
    binding
  );
  const files = value ?? [];
  const { isFull, addFiles, removeFile } = useFileList({
    files,
    maxCount,
    onChange,
    acceptsOnlyPictures: true
  });

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PhotoGrid
        files={files}
        renderOverlay={(file, name) => (
          <PhotoOverlay
            file={file}
            name={name}
            onRemove={() => removeFile(file)}
          />
        )}
      >
        {!isFull && (
          <PhotoGridCell>
            <Touchable onPress={addFiles} style={styles.addButton}>
              <Icon icon={Camera} size={sizes.iconLarge} color="accent" />
              <Text
                variant="label"
                color="accent"
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {t("files.addPhoto")}
              </Text>
            </Touchable>
          </PhotoGridCell>
        )}
      </PhotoGrid>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  addButton: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: colors.accentTint
  },
  cornerButton: {
    position: "absolute",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 6
  },
  remove: { top: 0, right: 0, alignItems: "flex-end" },
  retry: {
    bottom: 0,
    left: 0,
    alignItems: "flex-start",
    justifyContent: "flex-end"
  },
  badge: {
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surface
  },
  failureBadge: { backgroundColor: colors.dangerFill },
  progress: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.surface
  }
}));
