import type { DirectoryUnit, List, User } from "@chancery/shared";
import type { ReactElement, ReactNode } from "react";
import {
  PagedList,
  QueryFallback,
  type EmptyStateProps,
  type ListQueryState
} from "../../../components/ui";
import type { BrowserListProps } from "./browser-options";

type Entry =
  | { type: "unit"; id: string; unit: DirectoryUnit }
  | { type: "person"; id: string; user: User }
  | { type: "peopleStatus"; id: "peopleStatus" };

interface EntryListProps extends BrowserListProps {
  units: DirectoryUnit[];
  describeUnit: (unit: DirectoryUnit) => string;
  describePerson: (user: User) => string;
  peopleQuery: ListQueryState<List<User>>;
  header?: ReactNode;
  empty: EmptyStateProps | null;
}

/** Units followed by people. The units stay usable while the people load or fail to load. */
export function EntryList({
  options,
  tree,
  onNavigate,
  units,
  describeUnit,
  describePerson,
  peopleQuery,
  header,
  empty
}: EntryListProps): ReactNode {
  const entries = units.map((unit): Entry => ({
    type: "unit",
    id: unit.id,
    unit
  }));
  for (const user of peopleQuery.data?.items ?? []) {
    entries.push({ type: "person", id: user.id, user });
  }
  if (options.renderPerson && !peopleQuery.data) {
    entries.push({ type: "peopleStatus", id: "peopleStatus" });
  }

  function renderEntry(entry: Entry): ReactElement | null {
    if (entry.type === "peopleStatus") {
      return <QueryFallback query={peopleQuery} />;
    }
    if (entry.type === "person") {
      return (
        options.renderPerson?.(entry.user, describePerson(entry.user)) ?? null
      );
    }
    const canOpen =
      options.renderPerson !== undefined ||
      tree.listChildren(entry.id).length > 0;
    return options.renderUnit({
      unit: entry.unit,
      subtitle: describeUnit(entry.unit),
      onOpen: canOpen
        ? () => onNavigate({ type: "unit", unitId: entry.id })
        : undefined
    });
  }

  return (
    <PagedList
      query={
        peopleQuery.data
          ? peopleQuery
          : { data: units, error: null, refetch: peopleQuery.refetch }
      }
      items={entries}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
      header={header}
      empty={empty}
    />
  );
}
