import Stamp from "lucide-react-native/icons/stamp";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList, Screen } from "../../../components/ui";
import { useApiPages } from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { useUser } from "../../directory";
import { RequestRow } from "../list/RequestRow";

export function MemberRequestsScreen({
  navigation,
  route
}: StackScreenProps<"MemberRequests">): ReactNode {
  const { t } = useTranslation();
  const { userId } = route.params;
  const member = useUser(userId);
  const query = useApiPages("listMemberRequests", {
    params: { id: userId },
    query: {}
  });
  return (
    <Screen title={t("approvals.memberRequests.title")} subtitle={member?.name}>
      <PagedList
        query={query}
        renderItem={entry => <RequestRow entry={entry} tab="submitted" />}
        empty={{
          icon: Stamp,
          message: t("approvals.memberRequests.empty"),
          action: {
            label: t("common.back"),
            onPress: () => navigation.goBack()
          }
        }}
      />
    </Screen>
  );
}
