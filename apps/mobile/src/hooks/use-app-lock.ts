import { createContext, useContext } from "react";

export const AppLockedContext = createContext(false);

/** Whether the biometric lock covers the app. The screens under it stay mounted. */
export function useIsAppLocked(): boolean {
  return useContext(AppLockedContext);
}
