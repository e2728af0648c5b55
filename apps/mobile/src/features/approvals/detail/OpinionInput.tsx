import { MAX_REQUEST_TEXT_LENGTH } from "@chancery/shared";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { IconButton } from "../../../components/ui";
import { usePlatform, type VoiceClip } from "../../../platform";
import {
  createStyles,
  radius,
  sizes,
  spacing,
  typography,
  useTheme
} from "../../../styles";
import {
  HoldToTalkButton,
  RecordingPill,
  useIsRecording,
  VoiceClipPlayer,
  type VoiceRecorderController
} from "../../files";

const MAX_INPUT_HEIGHT = 2.5 * sizes.touchTarget;

interface OpinionInputProps {
  comment: string;
  clip: VoiceClip | null;
  recorder: VoiceRecorderController;
  onChangeComment: (comment: string) => void;
  onDiscardClip: () => void;
}

export function OpinionInput({
  comment,
  clip,
  recorder,
  onChangeComment,
  onDiscardClip
}: OpinionInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { ComposerTextInput } = usePlatform().components;
  const isRecording = useIsRecording(recorder);
  return (
    <>
      {clip && !isRecording && (
        <View style={styles.clip}>
          <VoiceClipPlayer
            key={clip.file.id}
            source={clip.file}
            durationMs={clip.durationMs}
            levels={clip.levels}
          />
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t("files.voice.discard")}
            onPress={onDiscardClip}
          />
        </View>
      )}
      <View style={styles.line}>
        {isRecording ? (
          <RecordingPill recorder={recorder} />
        ) : (
          <ComposerTextInput
            aria-label={t("approvals.decision.comment")}
            placeholder={t("approvals.decision.commentPlaceholder")}
            placeholderTextColor={colors.textSecondary}
            keyboardAppearance={scheme}
            maxLength={MAX_REQUEST_TEXT_LENGTH}
            value={comment}
            onChangeText={onChangeComment}
            onSend={() => Keyboard.dismiss()}
            style={styles.input}
          />
        )}
        <HoldToTalkButton recorder={recorder} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  clip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: spacing.xs,
    borderRadius: radius.xl,
    backgroundColor: colors.accentTint
  },
  line: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  input: {
    ...typography.input,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.xl,
    color: colors.text,
    backgroundColor: colors.fill
  }
}));
