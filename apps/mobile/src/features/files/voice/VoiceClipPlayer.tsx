import { resolveFileSource, type FileSource } from "@chancery/client";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Spinner,
  Text,
  Touchable,
  type PressHandler
} from "../../../components/ui";
import { useFormatters } from "../../../i18n";
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  sizes,
  spacing,
  useTheme
} from "../../../styles";
import { resampleLevels } from "./levels";
import { useClipPlayback } from "./use-clip-playback";
import { Waveform } from "./Waveform";

const BAR_COUNT = 24;
const CIRCLE_DIAMETER = 36;

interface VoiceClipPlayerProps {
  source: FileSource;
  /** Unknown for a clip that another client recorded. */
  durationMs?: number | null;
  levels?: readonly number[] | null;
  onLongPress?: PressHandler;
}

export function VoiceClipPlayer({
  source,
  durationMs,
  levels,
  onLongPress
}: VoiceClipPlayerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const { state, togglePlayback } = useClipPlayback(
    resolveFileSource(source, "voice.m4a")
  );
  const isStopped = state.status === "stopped";
  const positionMs = state.status === "playing" ? state.positionMs : undefined;
  const shownTimeMs = positionMs ?? durationMs ?? undefined;
  const time =
    shownTimeMs === undefined ? undefined : formatDuration(shownTimeMs);
  const action = t(isStopped ? "files.voice.play" : "files.voice.stop");
  const Glyph = isStopped ? Play : Square;

  return (
    <Touchable
      feedback="scale"
      aria-label={time ? `${action}, ${time}` : action}
      onPress={togglePlayback}
      onLongPress={onLongPress}
      style={styles.player}
    >
      <View aria-hidden style={styles.circle}>
        {state.status === "loading" ? (
          <Spinner color="onAccent" />
        ) : (
          <Glyph
            size={sizes.iconSmall}
            color={colors.onAccent}
            fill={colors.onAccent}
          />
        )}
      </View>
      <Waveform
        levels={resampleLevels(levels ?? [], BAR_COUNT)}
        progress={durationMs ? (positionMs ?? 0) / durationMs : 0}
        activeColor="accent"
      />
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.time}
      >
        {time}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  player: {
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm
  },
  circle: {
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.accentFill
  },
  time: { flexShrink: 0, fontVariant: ["tabular-nums"] }
}));
