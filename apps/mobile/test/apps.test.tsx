import { createId } from "@chancery/client";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  fillField,
  openTab,
  pressButton,
  renderSignedInApp
} from "./support/render-app";

async function openWorkbench() {
  const server = new FakeServer();
  const user = server.createUser({ role: "admin" });
  const apps = [
    {
      id: createId(),
      name: "Rooms",
      iconUrl: "",
      entryUrl: "https://rooms.example/",
      allowedUnitIds: [user.unitId],
      enabled: true
    }
  ];
  let tokenCount = 0;
  server.setRouteHandlers({
    getMemberCounts: () => ({ active: 1, invited: 0, locked: 0, disabled: 0 }),
    listApps: () => ({ items: apps }),
    listManagedApps: () => ({ items: apps }),
    createAppHandoff: () => ({
      url: `https://rooms.example/?chancery_token=${++tokenCount}`
    })
  });
  const { platform } = await renderSignedInApp({ server, user });
  await openTab("Workbench");
  await screen.findByRole("button", { name: "Rooms" });
  return { server, user, platform, apps };
}

function findWebView() {
  return waitFor(() => {
    const webView = screen.getByLabelText("Rooms");
    expect(webView.props.source).toBeDefined();
    return webView;
  });
}

async function openEditor() {
  await pressButton("Admin Console");
  await pressButton("Third-party apps");
  await pressButton(/rooms\.example/);
}

test("a retry after a failed load uses a new token", async () => {
  await openWorkbench();
  await pressButton("Rooms");
  fireEvent(await findWebView(), "loadError");
  await pressButton("Retry");
  expect((await findWebView()).props.source.url).toMatch(/token=2$/);
});

test("an app that was opened offline loads when the network returns", async () => {
  const { platform } = await openWorkbench();
  act(() => platform.network.setOnline(false));
  await pressButton("Rooms");
  await screen.findByRole("button", { name: "Retry" });
  act(() => platform.network.setOnline(true));
  expect((await findWebView()).props.source.url).toMatch(/token=1$/);
});

test("an open app keeps its page through a network outage", async () => {
  const { platform } = await openWorkbench();
  await pressButton("Rooms");
  await findWebView();
  await act(async () => platform.network.setOnline(false));
  await act(async () => platform.network.setOnline(true));
  expect((await findWebView()).props.source.url).toMatch(/token=1$/);
});

test("a link to another origin opens in the browser only on request", async () => {
  const { platform } = await openWorkbench();
  await pressButton("Rooms");
  fireEvent(
    await findWebView(),
    "blockedNavigation",
    "https://other.example/a"
  );
  expect(platform.links.openWebPage).not.toHaveBeenCalled();
  await pressButton("Open in browser");
  expect(platform.links.openWebPage).toHaveBeenCalledWith(
    "https://other.example/a"
  );
});

test("an open app closes its page when it is disabled", async () => {
  const { server, user, apps } = await openWorkbench();
  await pressButton("Rooms");
  await findWebView();
  apps.pop();
  server.context.sendToUsers([user.id], {
    type: "topic.change",
    data: { topic: "apps" }
  });
  await screen.findByText("This app is no longer available to you.");
  expect(screen.queryByLabelText("Rooms")).toBeNull();
});

test("an edit sends only the changed fields", async () => {
  const { server, apps } = await openWorkbench();
  const updateApp = jest.fn(() => apps[0]);
  server.setRouteHandlers({ updateApp });
  await openEditor();
  await fillField("Name", "Desks");
  await pressButton("Save");
  await screen.findByText("App saved");
  expect(updateApp.mock.calls[0][0].body).toEqual({ name: "Desks" });
});
