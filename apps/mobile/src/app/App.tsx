import type { ReactNode } from "react";
import type { Platform } from "../platform";
import { AppContent } from "./AppContent";
import { AppProviders } from "./AppProviders";

export function App({ platform }: { platform: Platform }): ReactNode {
  return (
    <AppProviders platform={platform}>
      <AppContent />
    </AppProviders>
  );
}
