import type { List } from "@chancery/shared";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../styles";
import { Button } from "./Button";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { QueryFallback, StaleDataBanner, type QueryState } from "./QueryView";
import { useRefreshControl } from "./use-refresh-control";

/** A result of `useApiPages` or `useApiQuery`. */
export interface ListQueryState<Data> extends QueryState<Data> {
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

type ItemSource<Item> =
  | { query: ListQueryState<List<Item>>; items?: undefined }
  | {
      query: ListQueryState<unknown>;
      /** Rows derived from the query's data, such as items with section headers between them. */
      items: readonly Item[];
    };

type PagedListProps<Item> = ItemSource<Item> &
  Pick<
    FlashListProps<Item>,
    | "keyExtractor"
    | "getItemType"
    | "contentContainerStyle"
    | "ItemSeparatorComponent"
  > & {
    /** Rows are recycled, so they must not keep state that belongs to an item. */
    renderItem: (item: Item, index: number) => ReactElement | null;
    /** Null shows nothing, for a list whose `header` has rows. */
    empty: EmptyStateProps | null;
    /** Scrolls with the rows, and stays visible in every state. */
    header?: ReactNode;
  };

/** Otherwise FlashList keeps the first visible row in place, which hides a row inserted above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

function getDefaultKey(item: object, index: number): string {
  return "id" in item && typeof item.id === "string" ? item.id : String(index);
}

/** A virtualized list with loading, empty, error, offline and no-access states, pull to refresh and paging. */
export function PagedList<Item extends object>(
  props: PagedListProps<Item>
): ReactNode {
  const {
    query,
    items: _items,
    renderItem,
    empty,
    header,
    ...listProps
  } = props;
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(() => query.refetch());
  const items =
    props.items === undefined ? props.query.data?.items : props.items;
  // Fetching a page would cancel a refetch in progress and leave the earlier pages stale.
  const canLoadMore = query.hasNextPage && !query.isFetching;

  return (
    <View style={styles.container}>
      <StaleDataBanner query={query} isInset />
      <FlashList
        data={query.data === undefined ? [] : items}
        renderItem={({ item, index }) => renderItem(item, index)}
        keyExtractor={getDefaultKey}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        tabIndex={0}
        onEndReached={
          canLoadMore && !query.error
            ? () => void query.fetchNextPage?.()
            : undefined
        }
        onEndReachedThreshold={1}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={
          query.data === undefined ? (
            <QueryFallback query={query} />
          ) : (
            empty && <EmptyState {...empty} />
          )
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {query.hasNextPage && (
              <Button
                variant="text"
                label={t("common.loadMore")}
                isLoading={!canLoadMore}
                onPress={() => query.fetchNextPage?.()}
              />
            )}
          </View>
        }
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  footer: { padding: spacing.sm }
});
