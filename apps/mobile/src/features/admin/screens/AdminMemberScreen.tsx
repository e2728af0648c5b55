import type { Member } from "@chancery/shared";
import Pencil from "lucide-react-native/icons/pencil";
import ScrollText from "lucide-react-native/icons/scroll-text";
import UserCheck from "lucide-react-native/icons/user-check";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  DetailRow,
  QueryView,
  Row,
  RowGroup,
  Screen
} from "../../../components/ui";
import { useApiQuery, useSession } from "../../../hooks";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { PersonRow, useUnitTree } from "../../directory";
import { memberPages } from "../console-pages";
import { ConsolePageRows } from "../ConsolePageRows";
import { MemberBanners } from "../MemberBanners";
import { MemberStatePill } from "../MemberStatePill";
import { TransferMemberRow } from "../TransferMemberRow";
import { useOrganizationMutation } from "../use-organization-mutation";

export function AdminMemberScreen({
  navigation,
  route
}: StackScreenProps<"AdminMember">): ReactNode {
  const { userId } = route.params;
  const { t } = useTranslation();
  const isOwnAccount = useSession().userId === userId;
  const query = useApiQuery("getMember", { params: { id: userId } });
  const { data: loadedMember } = query;
  return (
    <Screen
      isScrollable
      title={t("admin.member.title")}
      actions={[
        loadedMember && {
          icon: Pencil,
          label: t("common.edit"),
          onPress: () =>
            navigation.navigate("AdminEditMember", { member: loadedMember })
        }
      ]}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {member => (
          <>
            <MemberBanners member={member} />
            <MemberDetails member={member} />
            <RowGroup>
              <TransferMemberRow member={member} />
              <ConsolePageRows pages={memberPages} recordId={userId} />
              <Row
                title={t("audit.title")}
                icon={ScrollText}
                iconColor="violet"
                onPress={() =>
                  navigation.navigate("AuditLog", {
                    person: { id: userId, name: member.name }
                  })
                }
              />
            </RowGroup>
            {!isOwnAccount && (
              <RowGroup>
                <StatusRow member={member} />
              </RowGroup>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function MemberDetails({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const headedUnits = useUnitTree().data?.units.filter(
    unit => unit.headId === member.id
  );
  return (
    <RowGroup>
      <PersonRow
        person={member}
        trailing={<MemberStatePill state={member.state} />}
      />
      <DetailRow label={t("admin.fields.workId")} value={member.workId} />
      <DetailRow label={t("admin.fields.email")} value={member.email} />
      <DetailRow label={t("admin.fields.phone")} value={member.phone} />
      <DetailRow
        label={t("admin.fields.role")}
        value={t(`admin.roles.${member.role}`)}
      />
      <DetailRow
        label={t("admin.member.headOf")}
        value={headedUnits?.map(unit => unit.name).join(" · ")}
      />
    </RowGroup>
  );
}

function StatusRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateUser = useOrganizationMutation("updateUser");
  return member.status === "active" ? (
    <Row
      isDestructive
      title={t("admin.member.disable")}
      icon={UserX}
      onPress={() => navigation.navigate("AdminDisableMember", { member })}
    />
  ) : (
    <Row
      title={t("admin.member.enable")}
      icon={UserCheck}
      hasChevron={false}
      isDisabled={updateUser.isPending}
      onPress={() =>
        updateUser.mutate({
          params: { id: member.id },
          body: { status: "active" }
        })
      }
    />
  );
}
