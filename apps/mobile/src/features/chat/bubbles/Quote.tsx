import type { MessageQuote } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../../components/ui";
import { createStyles, spacing } from "../../../styles";
import { describeQuote } from "../message-descriptions";
import { usePerson } from "../use-chat-records";
import { getSecondaryColor } from "./bubble-props";

interface QuoteProps {
  quote: MessageQuote;
  /** Whether the quote is inside one of the user's own bubbles. */
  isOwn?: boolean;
}

export function Quote({ quote, isOwn = false }: QuoteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const author = usePerson(
    quote.status === "visible" ? quote.senderId : undefined
  );
  return (
    <View style={styles.quote}>
      {author && (
        <Text variant="label" numberOfLines={1}>
          {author.name}
        </Text>
      )}
      <Text
        variant="caption"
        color={getSecondaryColor(isOwn)}
        numberOfLines={2}
      >
        {describeQuote(t, quote)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: 6,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    backgroundColor: colors.bubbleInset
  }
}));
