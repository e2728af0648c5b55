import { hasMinimumRole } from "@chancery/shared";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedList } from "../../../components/ui";
import { useApiQuery } from "../../../hooks";
import { describePosition } from "../DirectoryRows";
import type { BrowserListProps } from "./browser-options";

export function ContactList({
  options,
  tree,
  rootUnit,
  onNavigate
}: BrowserListProps): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery("listContacts");
  const contacts = (query.data?.items ?? []).filter(
    ({ role, unitId }) =>
      hasMinimumRole(role, options.minimumRole ?? "staff") &&
      tree.isWithin(unitId, rootUnit.id)
  );
  return (
    <PagedList
      query={query}
      items={contacts}
      renderItem={user =>
        options.renderPerson?.(user, describePosition(user)) ?? null
      }
      empty={{
        icon: Star,
        message: t("directory.noContacts"),
        action: {
          label: t("directory.findColleague"),
          onPress: () => onNavigate({ type: "unit", unitId: rootUnit.id })
        }
      }}
    />
  );
}
