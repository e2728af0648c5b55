import type { UserSummary } from "@chancery/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  QueryView,
  Row,
  RowGroup,
  Screen
} from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { DutyHandover } from "../DutyHandover";
import { useOrganizationMutation } from "../use-organization-mutation";

export function AdminDisableMemberScreen({
  navigation,
  route
}: StackScreenProps<"AdminDisableMember">): ReactNode {
  const { id, name } = route.params.member;
  const { t } = useTranslation();
  const [successor, setSuccessor] = useState<UserSummary>();
  const query = useApiQuery(
    "previewMemberHandover",
    { params: { id } },
    { isPersisted: false }
  );
  const updateUser = useOrganizationMutation("updateUser");

  async function disableMember(): Promise<void> {
    await updateUser.mutateAsync({
      params: { id },
      body: { status: "disabled", successorId: successor?.id }
    });
    navigation.goBack();
  }

  return (
    <Screen
      isScrollable
      title={t("admin.member.disable")}
      subtitle={name}
      footer={
        query.data && (
          <Button
            variant="danger"
            label={t("admin.member.disableNamed", { name })}
            onPress={disableMember}
          />
        )
      }
    >
      <QueryView query={query}>
        {handover => (
          <>
            <Banner
              tone="warning"
              message={t("admin.member.disableMessage", { name })}
            />
            <DutyHandover
              memberId={id}
              handover={handover}
              successor={successor}
              onSuccessorChange={setSuccessor}
            />
            {handover.ownedGroupCount > 0 && (
              <RowGroup>
                <Row
                  title={t("admin.handover.ownedGroupCount", {
                    count: handover.ownedGroupCount
                  })}
                  subtitle={t("admin.handover.groupSuccessor")}
                />
              </RowGroup>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
