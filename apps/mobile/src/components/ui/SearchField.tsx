import { MAX_SEARCH_QUERY_LENGTH } from "@chancery/shared";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { createStyles, radius, sizes, spacing } from "../../styles";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";
import { Text } from "./Text";
import type { LabeledAction } from "./toast-context";
import { Touchable } from "./Touchable";

interface SearchFieldProps extends Pick<
  TextInputProps,
  "autoFocus" | "onSubmitEditing"
> {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Includes the screen's gutters, so it goes directly under a header. */
export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      icon={Search}
      maxLength={MAX_SEARCH_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      containerStyle={styles.field}
      accessory={
        props.value !== "" && (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t("common.clear")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}

/** Looks like a `SearchField` and opens a search screen. */
export function SearchButton({ label, onPress }: LabeledAction): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.field, styles.button]}>
      <Icon icon={Search} color="textSecondary" />
      <Text
        variant="input"
        color="textSecondary"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
    borderRadius: radius.lg
  },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.fill
  },
  label: { flex: 1 }
}));
