import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { Button, ButtonRow, Chip } from "../../../components/ui";
import { spacing } from "../../../styles";
import type { DirectoryPickerOptions } from "./picker-options";
import type { Selection } from "./use-selection";

interface SelectionFooterProps {
  options: DirectoryPickerOptions;
  selection: Selection;
  onConfirm: () => void;
}

export function SelectionFooter({
  options,
  selection,
  onConfirm
}: SelectionFooterProps): ReactNode {
  const { t } = useTranslation();
  const { confirmLabel: label = t("common.done"), minCount = 1 } = options;
  const count = selection.items.length;
  return (
    <>
      {count > 0 && (
        <FlatList
          horizontal
          data={[...selection.items].reverse()}
          renderItem={({ item }) => (
            <Chip
              label={item.name}
              onRemove={() => selection.toggleItem(item)}
            />
          )}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          contentContainerStyle={styles.chips}
        />
      )}
      <ButtonRow>
        {count > 1 && (
          <Button
            variant="secondary"
            label={t("directory.picker.deselectAll")}
            onPress={selection.clearItems}
          />
        )}
        <Button
          label={
            count > 0 ? t("common.labelWithCount", { label, count }) : label
          }
          isDisabled={count < minCount}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs
  },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter }
});
