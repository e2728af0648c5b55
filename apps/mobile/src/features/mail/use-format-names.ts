import type { UserSummary } from "@chancery/shared";
import { useTranslation } from "react-i18next";
import { useSession } from "../../hooks";

/** Formats a list such as "me, Ann and 3 more". `totalCount` includes those absent from `people`. */
export function useFormatNames(): (
  people: UserSummary[],
  totalCount: number
) => string {
  const { t } = useTranslation();
  const { userId } = useSession();
  return (people, totalCount) => {
    if (totalCount === 0) return t("mail.noRecipients");
    if (people.length === 0) {
      return t("directory.peopleCount", { count: totalCount });
    }
    const names = people
      .map(({ id, name }) => (id === userId ? t("mail.me") : name))
      .join(t("mail.nameSeparator"));
    const count = totalCount - people.length;
    return count > 0 ? t("mail.namesAndMore", { names, count }) : names;
  };
}
