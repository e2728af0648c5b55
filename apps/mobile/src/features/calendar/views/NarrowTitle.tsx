import type { ReactNode } from "react";
import { Text } from "../../../components/ui";
import { COMPACT_FONT_SCALE } from "../../../styles";
import { splitTitleLines } from "../title-lines";

interface NarrowTitleProps {
  title: string;
  lineCount: number;
}

/** A week's column is narrower than many words. Wrapping would break them, so each is truncated on its own line. */
export function NarrowTitle({ title, lineCount }: NarrowTitleProps): ReactNode {
  const lines = splitTitleLines(title, lineCount);
  return (lines ?? [title]).map((text, index) => (
    <Text
      key={index}
      variant="micro"
      numberOfLines={lines ? 1 : lineCount}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {text}
    </Text>
  ));
}
