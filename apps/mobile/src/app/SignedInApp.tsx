import type { UserSession } from "@chancery/client";
import type { ReactNode } from "react";
import { OverlayProvider } from "../components/ui";
import { useConnection } from "../hooks";
import { RootNavigator } from "../navigation/RootNavigator";
import { ThemedNavigationContainer } from "../navigation/ThemedNavigationContainer";
import { SessionProvider } from "../session/SessionProvider";
import { CacheResetBoundary } from "./CacheResetBoundary";
import { sessionComponents, sessionProviders } from "./session-extensions";

export function SignedInApp({ session }: { session: UserSession }): ReactNode {
  const { network } = useConnection();
  const content = (
    <OverlayProvider>
      <RootNavigator />
      {sessionComponents.map((Component, index) => (
        <Component key={index} />
      ))}
    </OverlayProvider>
  );
  return (
    <SessionProvider session={session} network={network}>
      <CacheResetBoundary>
        <ThemedNavigationContainer>
          {sessionProviders.reduceRight(
            (children, Provider) => (
              <Provider>{children}</Provider>
            ),
            content
          )}
        </ThemedNavigationContainer>
      </CacheResetBoundary>
    </SessionProvider>
  );
}
