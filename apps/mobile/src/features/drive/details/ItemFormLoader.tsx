import type { DriveItemDetails } from "@chancery/shared";
import type { ReactNode } from "react";
import { QueryFallback, Screen } from "../../../components/ui";
import { useApiQuery } from "../../../hooks";

interface ItemFormLoaderProps {
  itemId: string;
  title: string;
  children: (item: DriveItemDetails) => ReactNode;
}

/** Waits for a fresh copy of the item, because a form that started from a cached one would overwrite later changes. */
export function ItemFormLoader({
  itemId,
  title,
  children
}: ItemFormLoaderProps): ReactNode {
  const query = useApiQuery("getDriveItem", { params: { id: itemId } });
  if (query.data && query.isFetchedAfterMount) return children(query.data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
