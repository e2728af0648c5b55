import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import {
  Spinner,
  Text,
  Touchable,
  type LabeledAction
} from "../../../components/ui";
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  spacing
} from "../../../styles";

const DIAMETER = 156;

interface PunchButtonProps extends LabeledAction {
  /** Added to the phone's UTC time, it gives the server's time in the office's zone. */
  clockOffsetMs: number;
  isPending: boolean;
  isDisabled: boolean;
}

function OfficeClock({
  clockOffsetMs
}: Pick<PunchButtonProps, "clockOffsetMs">): ReactNode {
  const styles = useStyles();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text
      variant="rowTitle"
      color="onAccent"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.clock}
    >
      {new Date(nowMs + clockOffsetMs).toISOString().slice(11, 19)}
    </Text>
  );
}

export function PunchButton({
  label,
  onPress,
  clockOffsetMs,
  isPending,
  isDisabled
}: PunchButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isDisabled && styles.disabled]}>
      <Touchable
        feedback="scale"
        aria-busy={isPending}
        disabled={isDisabled || isPending}
        onPress={onPress}
        style={styles.button}
      >
        <Text
          variant="headline"
          color="onAccent"
          align="center"
          allowFontScaling={false}
        >
          {label}
        </Text>
        <View aria-hidden style={styles.caption}>
          {isPending ? (
            <Spinner color="onAccent" />
          ) : (
            <OfficeClock clockOffsetMs={clockOffsetMs} />
          )}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    alignSelf: "center",
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.accentTint
  },
  disabled: { opacity: 0.45 },
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.accentFill
  },
  caption: { minHeight: spacing.xl, justifyContent: "center" },
  clock: { fontVariant: ["tabular-nums"] }
}));
