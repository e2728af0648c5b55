import type { Message } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text, Touchable, useOverlay } from "../../../components/ui";
import { useSession } from "../../../hooks";
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  sizes,
  spacing
} from "../../../styles";
import { ReactionsSheet } from "../sheets/ReactionsSheet";

/** A tap adds or removes the user's reaction, and a long press lists who reacted. */
export function Reactions({
  message,
  isOwn
}: {
  message: Message;
  isOwn: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chat, userId } = useSession();
  const openOverlay = useOverlay();
  const { reactions = [] } = message;
  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {reactions.map(({ emoji, userIds }) => {
        const isActive = userIds.includes(userId);
        const count = userIds.length;
        return (
          <Touchable
            key={emoji}
            feedback="scale"
            aria-label={t(
              isActive
                ? "chatScreens.reactions.countWithOwn"
                : "chatScreens.reactions.count",
              { emoji, count }
            )}
            hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
            onPress={() => chat.toggleReaction(message, emoji)}
            onLongPress={() =>
              openOverlay(() => (
                <ReactionsSheet reactions={reactions} initialEmoji={emoji} />
              ))
            }
            style={[styles.chip, isActive && styles.activeChip]}
          >
            <Text
              variant="captionStrong"
              color={isActive ? "accent" : "textSecondary"}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {`${emoji} ${count}`}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  ownRow: { justifyContent: "flex-end" },
  chip: {
    minWidth: sizes.touchTarget,
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface
  },
  activeChip: { borderColor: colors.accent }
}));
