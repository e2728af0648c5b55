import { MAX_VOICE_CLIP_DURATION_MS } from "@chancery/shared";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Icon, IconButton, Text } from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  sizes,
  spacing
} from "../../../styles";
import type { VoiceRecorderController } from "./voice-recorder-controller";
import { Waveform } from "./Waveform";

const VISIBLE_LEVEL_COUNT = 48;
const COUNTDOWN_SECONDS = 10;

/** The time and levels of the current recording. It fills its row, and renders nothing while idle. */
export function RecordingPill({
  recorder
}: {
  recorder: VoiceRecorderController;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormatters();
  const { phase, isCancelling, durationMs, levels } = useStore(recorder.store);
  if (phase === "idle") return null;

  const isStopped = phase === "stopped";
  const seconds = Math.ceil((MAX_VOICE_CLIP_DURATION_MS - durationMs) / 1000);
  return (
    <View style={styles.pill}>
      {!isStopped && <View style={styles.dot} />}
      <Text
        role="timer"
        variant="bodyStrong"
        color={isStopped ? "text" : "danger"}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.time}
      >
        {!isStopped && seconds <= COUNTDOWN_SECONDS
          ? t("files.voice.secondsLeft", { seconds })
          : formatDuration(durationMs)}
      </Text>
      <View style={styles.levels}>
        <Waveform
          levels={levels.slice(-VISIBLE_LEVEL_COUNT)}
          progress={isStopped ? 0 : 1}
          activeColor={isCancelling ? "danger" : "accent"}
        />
      </View>
      {phase === "held" ? (
        <View style={styles.hint}>
          {!isCancelling && (
            <Icon
              icon={ChevronLeft}
              size={sizes.iconSmall}
              color="textSecondary"
            />
          )}
          <Text
            variant="caption"
            color={isCancelling ? "danger" : "textSecondary"}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t(
              isCancelling
                ? "files.voice.releaseToCancel"
                : "files.voice.slideToCancel"
            )}
          </Text>
        </View>
      ) : (
        <IconButton
          icon={Trash}
          color="textSecondary"
          label={t("files.voice.discard")}
          onPress={() => recorder.discardRecording()}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.fill
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.full,
    backgroundColor: colors.danger
  },
  time: { fontVariant: ["tabular-nums"] },
  levels: { flex: 1 },
  hint: { flexDirection: "row", alignItems: "center", paddingRight: spacing.md }
}));
