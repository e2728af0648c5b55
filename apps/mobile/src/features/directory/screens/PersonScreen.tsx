import type { User } from "@chancery/shared";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Copy from "lucide-react-native/icons/copy";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Avatar,
  DetailRow,
  QueryView,
  RowGroup,
  Screen,
  StatusPill,
  Text,
  useCopyText
} from "../../../components/ui";
import { useApiQuery, useSession } from "../../../hooks";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { usePlatform } from "../../../platform";
import { spacing } from "../../../styles";
import { ContactButton } from "../ContactButton";
import { PersonActionBar } from "../PersonActionBar";
import { useUnitTree } from "../unit-tree";

/** A person's page. A contact card in a chat opens it too. */
export function PersonScreen({ route }: StackScreenProps<"Person">): ReactNode {
  const { userId } = route.params;
  const { t } = useTranslation();
  const isOwnPage = useSession().userId === userId;
  const query = useApiQuery("getUser", { params: { id: userId } });
  return (
    <Screen
      isScrollable
      title={t("directory.personTitle")}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {user => (
          <>
            <PersonHeader user={user} />
            {!isOwnPage && user.status === "active" && (
              <PersonActionBar user={user} />
            )}
            <PersonDetails user={user} />
            {!isOwnPage && <ContactButton user={user} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PersonHeader({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Avatar size="profile" name={user.name} url={user.avatarUrl} />
      <View>
        <Text role="heading" variant="headline" align="center">
          {user.name}
        </Text>
        {user.title ? (
          <Text color="textSecondary" align="center">
            {user.title}
          </Text>
        ) : null}
      </View>
      <StatusPill
        tone={user.status === "active" ? "success" : "neutral"}
        label={t(`directory.statuses.${user.status}`)}
      />
    </View>
  );
}

function PersonDetails({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { links } = usePlatform();
  const copyText = useCopyText();
  const unitsBelowRoot = useUnitTree().data?.getPath(user.unitId).slice(1);

  return (
    <RowGroup>
      <DetailRow
        label={t("directory.fields.unit")}
        value={
          unitsBelowRoot?.map(({ name }) => name).join(" / ") || user.unitName
        }
        actionIcon={ChevronRight}
        onPress={() => navigation.navigate("Unit", { unitId: user.unitId })}
      />
      <DetailRow
        label={t("directory.fields.phone")}
        value={user.phone}
        actionIcon={Phone}
        onPress={() => links.dialNumber(user.phone)}
      />
      <DetailRow
        label={t("directory.fields.email")}
        value={user.email}
        actionIcon={Copy}
        onPress={() => copyText(user.email)}
      />
      <DetailRow label={t("directory.fields.workId")} value={user.workId} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.sm }
});
