import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useSession } from "../../hooks";

function containsRecord(value: unknown, id: string): boolean {
  if (typeof value !== "object" || value === null) return false;
  return (
    ("id" in value && value.id === id) ||
    Object.values(value).some(child => containsRecord(child, id))
  );
}

/** Shows a colleague's new avatar in chats, and refetches only the responses that contain that colleague. */
export function UserUpdateHandler(): null {
  const { realtime, chat } = useSession();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      realtime.events.subscribe("user.update", user => {
        const person = chat.peopleStore.getState()[user.id];
        if (person) chat.cachePerson({ ...person, ...user });
        void queryClient.invalidateQueries({
          predicate: query => containsRecord(query.state.data, user.id)
        });
      }),
    [realtime, chat, queryClient]
  );
  return null;
}
