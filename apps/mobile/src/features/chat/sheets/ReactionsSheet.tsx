import type { MessageReaction, ReactionEmoji } from "@chancery/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  SegmentedTabs,
  SheetPanel,
  Skeleton
} from "../../../components/ui";
import { useIsOnline } from "../../../hooks";
import { useUsers } from "../../directory";
import { usePeople } from "../use-chat-records";
import { PeopleList } from "./PeopleList";

interface ReactionsSheetProps {
  reactions: MessageReaction[];
  initialEmoji: ReactionEmoji;
}

export function ReactionsSheet({
  reactions,
  initialEmoji
}: ReactionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedEmoji, setSelectedEmoji] = useState(initialEmoji);
  const ids =
    reactions.find(({ emoji }) => emoji === selectedEmoji)?.userIds ?? [];
  const usersById = useUsers(ids);
  const people = usePeople(peopleById =>
    ids.flatMap(id => peopleById[id] ?? usersById.get(id) ?? [])
  );
  const isIncomplete = people.length < ids.length;
  return (
    <SheetPanel title={t("chatScreens.reactions.title")}>
      <SegmentedTabs
        value={selectedEmoji}
        onChange={setSelectedEmoji}
        tabs={reactions.map(({ emoji, userIds }) => ({
          value: emoji,
          label: `${emoji} ${userIds.length}`
        }))}
      />
      <PeopleList key={selectedEmoji} people={people} />
      {isIncomplete && isOnline && <Skeleton rowCount={1} />}
      {isIncomplete && !isOnline && (
        <Banner isInset tone="neutral" message={t("common.offline")} />
      )}
    </SheetPanel>
  );
}
