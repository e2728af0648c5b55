import {
  MAX_PAGE_SIZE,
  type DirectoryUnit,
  type Page,
  type User
} from "@chancery/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createStore, useStore } from "zustand";
import { useToast } from "../../../components/ui";
import { useApiCall } from "../../../hooks";
import {
  DEFAULT_MAX_SELECTION_COUNT,
  type DirectoryPickerOptions,
  type DirectorySelection
} from "./picker-options";

export type SelectableItem = User | DirectoryUnit;

export interface Selection {
  /** In the order of selection. */
  items: SelectableItem[];
  isSelected: (id: string) => boolean;
  toggleItem: (item: SelectableItem) => void;
  /** Adds everyone in the unit and its descendants, or nobody if that would pass `maxCount`. */
  addUnitMembers: (unitId: string) => Promise<void>;
  clearItems: () => void;
}

export function groupByKind(items: SelectableItem[]): DirectorySelection {
  return {
    people: items.filter(item => "workId" in item),
    units: items.filter(item => "parentId" in item)
  };
}

export function useSelection({
  initialSelection,
  maxCount = DEFAULT_MAX_SELECTION_COUNT,
  excludedIds = [],
  minimumRole
}: DirectoryPickerOptions): Selection {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const callApi = useApiCall();
  // A store, so that `addUnitMembers` sees the taps made while it was loading.
  const [store] = useState(() =>
    createStore<SelectableItem[]>(() => [
      ...(initialSelection?.units ?? []),
      ...(initialSelection?.people ?? [])
    ])
  );
  const items = useStore(store);
  const isSelected = (id: string): boolean =>
    store.getState().some(item => item.id === id);

  function addItems(candidates: SelectableItem[]): void {
    const newItems = [
      ...store.getState(),
      ...candidates.filter(({ id }) => !isSelected(id))
    ];
    if (newItems.length <= maxCount) {
      store.setState(newItems, true);
    } else {
      showToast(t("errors.too_many", { limit: maxCount }), { tone: "danger" });
    }
  }

  async function addUnitMembers(withinUnitId: string): Promise<void> {
    const members: User[] = [];
    let cursor: string | undefined;
    do {
      const page: Page<User> = await callApi("listUsers", {
        query: { withinUnitId, minimumRole, cursor, limit: MAX_PAGE_SIZE }
      });
      members.push(...page.items.filter(({ id }) => !excludedIds.includes(id)));
      cursor = page.nextCursor ?? undefined;
    } while (cursor && members.length <= maxCount);
    addItems(members);
  }

  return {
    items,
    isSelected,
    addUnitMembers,
    toggleItem: item =>
      isSelected(item.id)
        ? store.setState(
            items.filter(({ id }) => id !== item.id),
            true
          )
        : addItems([item]),
    clearItems: () => store.setState([], true)
  };
}
