import type { Snippet } from "@chancery/shared";
import { Fragment, type ReactNode } from "react";
import { Text as NativeText } from "react-native";
import { createStyles } from "../../styles";
import { Text, type TextProps } from "./Text";

interface HighlightedTextProps extends Omit<TextProps, "children"> {
  /** Its ranges must be sorted and must not overlap. */
  snippet: Snippet;
}

export function HighlightedText({
  snippet: { text, ranges },
  ...textProps
}: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {ranges.map(([start, end], index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.[1] ?? 0, start)}
          <NativeText style={styles.match}>{text.slice(start, end)}</NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.[1] ?? 0)}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: { color: colors.onHighlight, backgroundColor: colors.highlight }
}));
