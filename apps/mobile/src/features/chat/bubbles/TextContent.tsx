import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text, useHandlerRunner } from "../../../components/ui";
import { usePlatform } from "../../../platform";
import { usePeople } from "../use-chat-records";
import { getAccentColor, type BubbleProps } from "./bubble-props";
import { MessageTimeSpacer } from "./MessageTime";
import { splitIntoSegments, type TextSegment } from "./text-segments";

export function TextContent({
  message: { body, mentionIds = [] },
  isOwn,
  onLongPress
}: BubbleProps): ReactNode {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const runHandler = useHandlerRunner();
  const mentionedNames = usePeople(peopleById =>
    mentionIds.flatMap(id => peopleById[id]?.name ?? [])
  );

  function renderSegment(segment: TextSegment, index: number): ReactNode {
    switch (segment.type) {
      case "plain":
        return segment.text;
      case "mention":
        return (
          <Text key={index} variant="bodyStrong" color={getAccentColor(isOwn)}>
            {segment.text}
          </Text>
        );
      case "link":
        return (
          <Text
            key={index}
            role="link"
            color={getAccentColor(isOwn)}
            onPress={() =>
              void runHandler(() => links.openWebPage(segment.url))
            }
            onLongPress={onLongPress}
            style={styles.link}
          >
            {segment.text}
          </Text>
        );
    }
  }

  return (
    <Text
      accessibilityActions={[{ name: "longpress", label: t("common.actions") }]}
      onAccessibilityAction={onLongPress}
    >
      {splitIntoSegments(body, mentionedNames).map(renderSegment)}
      <MessageTimeSpacer isOwn={isOwn} />
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
