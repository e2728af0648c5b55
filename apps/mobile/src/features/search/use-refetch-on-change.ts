import { useEffect } from "react";
import { useSession } from "../../hooks";
import { useAppNavigation } from "../../navigation";

/** Repeats a search after a recall, and on return from a result, which the user may have read or deleted. */
export function useRefetchOnChange(refetch: () => unknown): void {
  const { chat } = useSession();
  const navigation = useAppNavigation();
  useEffect(
    () => chat.events.subscribe("messageRecalled", () => void refetch()),
    [chat, refetch]
  );
  useEffect(
    () => navigation.addListener("focus", () => void refetch()),
    [navigation, refetch]
  );
}
