import Check from "lucide-react-native/icons/check";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../../styles";
import { Icon, type IconComponent } from "../Icon";
import { Text } from "../Text";
import type { LabeledAction } from "../toast-context";
import { Touchable } from "../Touchable";
import { SheetPanel } from "./SheetPanel";
import { useOverlay } from "./use-overlay";

export interface SheetAction extends LabeledAction {
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  /** Makes the action one of several choices, such as a sort order. */
  isSelected?: boolean;
}

export function ActionSheetRow({
  label,
  description,
  icon,
  isDestructive,
  isSelected,
  onPress
}: SheetAction): ReactNode {
  const color = isDestructive ? "danger" : "text";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon icon={icon} size={sizes.iconLarge} color={color} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isSelected ? "accent" : color}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon icon={Check} color="accent" />}
    </Touchable>
  );
}

interface ActionSheetOptions {
  title?: string;
  /** Falsy entries are skipped. The sheet closes before an action runs. */
  actions: (SheetAction | false | null | undefined)[];
}

export function useActionSheet(): (options: ActionSheetOptions) => void {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  return useCallback(
    ({ title, actions }) =>
      void openOverlay(close => (
        <SheetPanel title={title || t("common.actions")} isTitleHidden={!title}>
          {actions
            .filter(action => !!action)
            .map((action, index) => (
              <ActionSheetRow
                key={index}
                {...action}
                onPress={() => {
                  close(null);
                  return action.onPress();
                }}
              />
            ))}
        </SheetPanel>
      )),
    [openOverlay, t]
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm
  },
  texts: { flex: 1 }
});
