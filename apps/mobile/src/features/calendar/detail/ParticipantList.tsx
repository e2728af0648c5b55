import type { CalendarEvent } from "@chancery/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, RowGroup, StatusPill } from "../../../components/ui";
import { useAppNavigation } from "../../../navigation";
import { PersonRow, useUsers } from "../../directory";

const INITIAL_COUNT = 8;
const PAGE_SIZE = 50;

export function ParticipantList({
  event
}: {
  event: CalendarEvent;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [shownCount, setShownCount] = useState(INITIAL_COUNT);
  const ids = [event.ownerId, ...event.attendeeIds];
  const usersById = useUsers(ids);
  const users = ids.flatMap(id => usersById.get(id) ?? []);
  if (users.length === 0) return null;
  return (
    <RowGroup
      title={t("common.labelWithCount", {
        label: t("calendar.fields.attendees"),
        count: ids.length
      })}
    >
      {users.slice(0, shownCount).map(user => (
        <PersonRow
          key={user.id}
          person={user}
          trailing={
            user.id === event.ownerId && (
              <StatusPill tone="success" label={t("calendar.organizer")} />
            )
          }
          onPress={() => navigation.navigate("Person", { userId: user.id })}
        />
      ))}
      {users.length > shownCount && (
        <Row
          title={t("common.moreCount", { count: users.length - shownCount })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
