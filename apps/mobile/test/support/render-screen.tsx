import { FakeServer } from "@chancery/test/fake/fake_server";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { NavigationContainer } from "@react-navigation/native";
import { render } from "@testing-library/react-native";
import type { ComponentType } from "react";
import { AppProviders } from "../../src/app/AppProviders";
import { OverlayProvider, Text } from "../../src/components/ui";
import {
  ConnectionContext,
  createConnection,
  type Connection
} from "../../src/session/connection";
import { SessionProvider } from "../../src/session/SessionProvider";
import { createTestPlatform } from "./render-app";

const Stack = createNativeStackNavigator();
const openConnections: Connection[] = [];

afterEach(() => {
  for (const { sessionManager } of openConnections.splice(0)) {
    sessionManager.stopSession();
  }
});

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/** Renders `component` as a pushed screen of a signed-in user, for tests of shared parts. */
export async function renderScreen(
  component: ComponentType,
  server = new FakeServer()
) {
  const user = server.createUser();
  const platform = createTestPlatform(server);
  const connection = createConnection(platform, platform.presetServerUrl);
  openConnections.push(connection);
  await connection.sessionManager.signIn({
    login: user.workId,
    password: user.password
  });
  const state = connection.sessionManager.store.getState();
  if (state.status !== "signedIn") {
    throw new Error(`Unexpected session status ${state.status}`);
  }

  render(
    <AppProviders platform={platform}>
      <ConnectionContext value={connection}>
        <SessionProvider session={state.session} network={connection.network}>
          <NavigationContainer
            initialState={{
              routes: [{ name: "Previous" }, { name: "Subject" }]
            }}
          >
            <OverlayProvider>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Previous" component={PreviousScreen} />
                <Stack.Screen name="Subject" component={component} />
              </Stack.Navigator>
            </OverlayProvider>
          </NavigationContainer>
        </SessionProvider>
      </ConnectionContext>
    </AppProviders>
  );
  return { server, user, platform, session: state.session };
}
