import type { UserSession } from "@chancery/client";
import type { User } from "@chancery/shared";
import { useStore } from "zustand";
import { useSessionContext } from "../session/SessionProvider";

export function useSession(): UserSession {
  return useSessionContext().session;
}

export function useCurrentUser(): User {
  return useStore(useSession().userStore);
}
