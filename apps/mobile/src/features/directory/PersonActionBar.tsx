import type { User } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text, Touchable } from "../../components/ui";
import { createStyles, radius, sizes, spacing } from "../../styles";
import { personActions, type PersonAction } from "./person-actions";

export function PersonActionBar({ user }: { user: User }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {personActions.map(action => (
        <PersonActionButton key={action.labelKey} user={user} {...action} />
      ))}
    </View>
  );
}

function PersonActionButton({
  user,
  labelKey,
  icon,
  useHandler
}: PersonAction & { user: User }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const handlePress = useHandler();
  return (
    <Touchable
      feedback="scale"
      onPress={() => handlePress(user)}
      style={styles.button}
    >
      <Icon icon={icon} size={sizes.iconLarge} color="accent" />
      <Text variant="label" color="accent" align="center">
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: "row", gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.accentTint
  }
}));
