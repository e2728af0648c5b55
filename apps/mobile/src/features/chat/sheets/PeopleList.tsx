import { DEFAULT_PAGE_SIZE, type ChatPerson } from "@chancery/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/ui";
import { useAppNavigation } from "../../../navigation";
import { PersonRow } from "../../directory";

/** A sheet is not virtualized, so a large group is shown a page at a time. */
export function PeopleList({
  people
}: {
  people: (ChatPerson & { hasLeft?: boolean })[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [shownCount, setShownCount] = useState(DEFAULT_PAGE_SIZE);
  return (
    <>
      {people.slice(0, shownCount).map(person => (
        <PersonRow
          key={person.id}
          person={person}
          value={person.hasLeft ? t("chatScreens.receipts.hasLeft") : undefined}
          onPress={() => navigation.navigate("Person", { userId: person.id })}
        />
      ))}
      {people.length > shownCount && (
        <Button
          variant="text"
          label={t("common.loadMore")}
          onPress={() => setShownCount(shownCount + DEFAULT_PAGE_SIZE)}
        />
      )}
    </>
  );
}
