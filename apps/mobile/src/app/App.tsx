import type { ReactNode } from "react";
import { BrandMark } from "../components/ui/BrandMark";
import { PlatformProvider, type Platform } from "../platform";

export function App({ platform }: { platform: Platform }): ReactNode {
  return (
    <PlatformProvider platform={platform}>
      <BrandMark size={76} />
    </PlatformProvider>
  );
}
