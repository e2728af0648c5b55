import type { User } from "@chancery/shared";
import Camera from "lucide-react-native/icons/camera";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar, Icon, Spinner, Text, Touchable } from "../../components/ui";
import { createStyles, radius, sizes, spacing } from "../../styles";
import { describePosition } from "../directory";
import { useAvatarEditor } from "./use-avatar-editor";

const BADGE_SIZE = 38;

export function ProfileHeader({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSaving, showAvatarActions } = useAvatarEditor(
    user.avatarUrl !== null
  );
  return (
    <View style={styles.header}>
      <Touchable
        feedback="scale"
        aria-label={t("profile.photo.change")}
        aria-busy={isSaving}
        disabled={isSaving}
        onPress={showAvatarActions}
      >
        <Avatar size="profile" name={user.name} url={user.avatarUrl} />
        <View style={styles.badge}>
          {isSaving ? (
            <Spinner color="onAccent" />
          ) : (
            <Icon icon={Camera} size={sizes.iconSmall} color="onAccent" />
          )}
        </View>
      </Touchable>
      <View>
        <Text variant="headline" align="center">
          {user.name}
        </Text>
        <Text color="textSecondary" align="center">
          {describePosition(user)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { alignItems: "center", gap: spacing.md, paddingBottom: spacing.xs },
  badge: {
    position: "absolute",
    right: -spacing.xxs,
    bottom: -spacing.xxs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.accentFill
  }
}));
