import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import { useFormatters } from "../../../i18n";

/** Explains why the Pending tab has other people's requests, or why some may disappear from it. */
export function DelegationBanners(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { granted, received = [] } = useApiQuery("getDelegations").data ?? {};
  const messages = received
    .filter(delegation => delegation.isActive)
    .map(({ approver, endDate }) =>
      t("approvals.deputy.actingBanner", {
        name: approver.name,
        date: formatDate(endDate)
      })
    );
  if (granted?.isActive) {
    messages.push(
      t("approvals.deputy.grantedBanner", {
        name: granted.deputy.name,
        date: formatDate(granted.endDate)
      })
    );
  }
  if (messages.length === 0) return null;
  return <Banner isInset icon={UserCheck} message={messages.join("\n")} />;
}
