import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { subscribeToAppState } from "../../../hooks";
import {
  usePlatform,
  type DeviceError,
  type LocationFix
} from "../../../platform";

export interface LocationState {
  fix: LocationFix | undefined;
  error: DeviceError | null;
  isLocating: boolean;
  /** Takes a new fix, or joins the one in progress. */
  refreshFix: () => Promise<LocationFix>;
}

/** Locates the phone when the component mounts, and again on a return to the foreground. */
export function useLocationFix(): LocationState {
  const { location } = usePlatform();
  const queryClient = useQueryClient();
  const options = {
    queryKey: ["locationFix"],
    queryFn: () => location.getCurrentFix(),
    gcTime: 0
  };
  const { data, error, isFetching, isSuccess, refetch } = useQuery<
    LocationFix,
    DeviceError
  >(options);

  useEffect(() => {
    // Android's permission dialog also leaves the foreground, so a retry after a failure would ask in a loop.
    if (!isSuccess || isFetching) return;
    return subscribeToAppState(state => {
      if (state === "active") void refetch();
    });
  }, [isSuccess, isFetching, refetch]);

  return {
    fix: data,
    error,
    isLocating: isFetching,
    refreshFix: () => queryClient.fetchQuery(options)
  };
}
