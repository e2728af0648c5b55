import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Screen } from "../../../components/ui";
import type { StackScreenProps } from "../../../navigation";
import { LeaveBalanceCard } from "../list/LeaveBalanceCard";
import { SubmittedRequestList } from "../list/SubmittedRequestList";
import { REQUEST_TYPE_VIEWS } from "../types";

export function MyRequestsScreen({
  navigation,
  route
}: StackScreenProps<"MyRequests">): ReactNode {
  const { t } = useTranslation();
  const { type } = route.params;
  return (
    <Screen
      title={t(`approvals.typeGroups.${type}`)}
      footer={
        <Button
          icon={Plus}
          label={t("approvals.newRequest")}
          onPress={() => navigation.navigate("RequestForm", { type })}
        />
      }
    >
      <SubmittedRequestList
        type={type}
        header={type === "leave" && <LeaveBalanceCard />}
        empty={{
          icon: REQUEST_TYPE_VIEWS[type].icon,
          message: t("approvals.inbox.empty.submitted")
        }}
      />
    </Screen>
  );
}
