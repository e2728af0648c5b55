import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useApiPages, useApiQuery, useCurrentUser } from "../../hooks";
import { useCacheUsers } from "./use-users";

/** Caches the unit tree, the user's unit and their contacts once per launch, so that recipients can be picked offline. */
export function OfflineDirectorySupport(): ReactNode {
  const [isLoaded, setIsLoaded] = useState(false);
  // Mounted queries would be refetched after every reconnect.
  return !isLoaded && <DirectoryLoader onLoad={() => setIsLoaded(true)} />;
}

function DirectoryLoader({ onLoad }: { onLoad: () => void }): null {
  const { unitId } = useCurrentUser();
  const cacheUsers = useCacheUsers();
  const unitsQuery = useApiQuery("listUnits");
  const contactsQuery = useApiQuery("listContacts");
  const membersQuery = useApiPages("listUsers", { query: { unitId } });
  const isLoaded = [unitsQuery, contactsQuery, membersQuery].every(
    query => query.isFetchedAfterMount && query.isSuccess
  );

  const handleLoad = useEffectEvent(() => {
    try {
      cacheUsers(contactsQuery.data?.items ?? []);
      cacheUsers(membersQuery.data?.items ?? []);
    } catch {
      // Full storage must not prevent the app from starting.
    }
    onLoad();
  });
  useEffect(() => {
    if (isLoaded) handleLoad();
  }, [isLoaded]);
  return null;
}
