import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text, useHandlerRunner } from "../../../components/ui";
import { usePlatform } from "../../../platform";
import { splitIntoSegments } from "../../chat";

/** Plain, selectable text whose web addresses are links. */
export const MailBody = memo(function MailBody({
  body
}: {
  body: string;
}): ReactNode {
  const { links } = usePlatform();
  const runHandler = useHandlerRunner();
  return (
    <Text selectable style={styles.body}>
      {splitIntoSegments(body, []).map((segment, index) =>
        segment.type === "link" ? (
          <Text
            key={index}
            role="link"
            color="accent"
            onPress={() =>
              void runHandler(() => links.openWebPage(segment.url))
            }
            style={[styles.body, styles.link]}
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
  body: { lineHeight: 23 },
  link: { textDecorationLine: "underline" }
});
