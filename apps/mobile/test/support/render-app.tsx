import { FakeServer } from "@chancery/test/fake/fake_server";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../../src/app/App";
import { createMemoryPlatform } from "./memory-platform";

type TestUser = ReturnType<FakeServer["createUser"]>;
type TestPlatform = ReturnType<typeof createTestPlatform>;

/** A new phone that is connected to `server`. */
export function createTestPlatform(server: FakeServer) {
  const { serverUrl, ...transport } = server.clientOptions;
  return createMemoryPlatform({ presetServerUrl: serverUrl, ...transport });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByRole("tab", { name }));
}

export async function openTile(name: string | RegExp) {
  await openTab("Workbench");
  await pressButton(name);
}

export async function submitSignIn({ workId, password }: TestUser) {
  await fillField("Work ID or e-mail", workId);
  await fillField("Password", password);
  await pressButton("Sign in");
}

/** Renders the whole app and signs `user` in. */
export async function renderSignedInApp({
  server = new FakeServer(),
  user = server.createUser(),
  platform = createTestPlatform(server)
}: { server?: FakeServer; user?: TestUser; platform?: TestPlatform } = {}) {
  render(<App platform={platform} />);
  await submitSignIn(user);
  await screen.findAllByRole("tab", { includeHiddenElements: true });
  return { server, user, platform };
}

/** Discards everything in memory and starts again from the phone's storage. */
export function restartApp(platform: TestPlatform) {
  screen.unmount();
  render(<App platform={platform} />);
}
