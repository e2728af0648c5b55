import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "../../components/ui";
import { sizes, spacing } from "../../styles";

interface CardHeadingProps {
  title: string;
  onRemove?: () => void;
  /** Further icon buttons. */
  children?: ReactNode;
}

/** The first line of a card that is one entry of an editable list. */
export function CardHeading({
  title,
  onRemove,
  children
}: CardHeadingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="pageTitle" style={styles.title}>
        {title}
      </Text>
      {children}
      {onRemove && (
        <IconButton
          icon={Trash}
          color="textSecondary"
          label={t("common.removeNamed", { name: title })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm
  },
  title: { flex: 1 }
});
