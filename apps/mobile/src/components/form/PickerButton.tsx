import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, spacing } from "../../styles";
import {
  Icon,
  IconButton,
  Text,
  Touchable,
  type IconComponent,
  type PressHandler
} from "../ui";
import { useInputStyles } from "../ui/Input";

export interface PickerButtonProps {
  /** The accessible name starts with it. */
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  isInvalid?: boolean;
  isDisabled?: boolean;
  onPress: PressHandler;
  /** Adds a button that clears the value. */
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon = ChevronDown,
  isInvalid,
  isDisabled,
  onPress,
  onClear
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const text = valueText || (placeholder ?? t("common.choose"));
  const canClear = onClear !== undefined && Boolean(valueText) && !isDisabled;
  return (
    <View style={[inputStyles.box, isInvalid && inputStyles.invalid]}>
      <Touchable
        aria-label={`${label}: ${text}`}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.button}
      >
        <Text
          variant="input"
          color={valueText && !isDisabled ? "text" : "textSecondary"}
          style={styles.value}
        >
          {text}
        </Text>
        {!canClear && !isDisabled && (
          <Icon icon={icon} size={18} color="textSecondary" />
        )}
      </Touchable>
      {canClear && (
        <IconButton
          icon={X}
          color="textSecondary"
          label={t("common.clear")}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.sm
  },
  value: { flex: 1 }
});
