import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../hooks";
import { Banner } from "./Banner";
import { ErrorState } from "./ErrorState";
import { Skeleton } from "./Skeleton";

/** The part of a React Query result that the kit reads. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching?: boolean;
  refetch: () => unknown;
}

interface QueryProps {
  query: QueryState<unknown>;
}

/** What a query without data shows. */
export function QueryFallback({ query }: QueryProps): ReactNode {
  return query.error ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <Skeleton />
  );
}

/** Warns that cached data is shown because a refetch failed. While offline, the screen's strip says so instead. */
export function StaleDataBanner({
  query,
  isInset
}: QueryProps & { isInset?: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (
    !query.error ||
    query.data === undefined ||
    query.isFetching ||
    !isOnline
  ) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      isInset={isInset}
      message={t("common.staleData")}
      action={{ label: t("common.retry"), onPress: () => query.refetch() }}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, error, offline or no-access state. */
export function QueryView<Data>({
  query,
  children
}: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
