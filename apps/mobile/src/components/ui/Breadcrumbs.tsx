import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { sizes, spacing } from "../../styles";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface BreadcrumbsProps<Item> {
  /** From the root to the current location. */
  items: readonly Item[];
  onSelect: (item: Item, index: number) => void;
}

export function Breadcrumbs<Item extends { name: string }>({
  items,
  onSelect
}: BreadcrumbsProps<Item>): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="navigation"
      aria-label={t("common.breadcrumbs")}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollToEnd({ animated: false })
      }
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {items.slice(0, -1).map((item, index) => (
        <Fragment key={index}>
          <Touchable
            feedback="scale"
            onPress={() => onSelect(item, index)}
            style={styles.ancestor}
          >
            <Text variant="subheadStrong" color="accent" numberOfLines={1}>
              {item.name}
            </Text>
          </Touchable>
          <Icon
            icon={ChevronRight}
            size={sizes.iconSmall}
            color="textSecondary"
          />
        </Fragment>
      ))}
      <Text variant="subheadStrong" color="textSecondary">
        {items.at(-1)?.name}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter
  },
  ancestor: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 180,
    justifyContent: "center"
  }
});
