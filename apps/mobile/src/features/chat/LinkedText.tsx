import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text, useHandlerRunner } from "../../components/ui";
import { usePlatform } from "../../platform";
import { splitIntoSegments } from "./bubbles/text-segments";

/** Plain, selectable text whose web addresses are links. */
export const LinkedText = memo(function LinkedText({
  text
}: {
  text: string;
}): ReactNode {
  const { links } = usePlatform();
  const runHandler = useHandlerRunner();
  return (
    <Text selectable style={styles.text}>
      {splitIntoSegments(text, []).map((segment, index) =>
        segment.type === "link" ? (
          <Text
            key={index}
            role="link"
            color="accent"
            onPress={() =>
              void runHandler(() => links.openWebPage(segment.url))
            }
            style={[styles.text, styles.link]}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        )
      )}
    </Text>
  );
});

const styles = StyleSheet.create({
  text: { lineHeight: 23 },
  link: { textDecorationLine: "underline" }
});
