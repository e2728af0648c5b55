import { FakeServer } from "@chancery/test/fake/fake_server";
import { screen, waitFor } from "@testing-library/react-native";
import {
  fillField,
  openTab,
  renderSignedInApp,
  restartApp
} from "./support/render-app";

test("a member of the user's unit is found offline in a directory that was never opened", async () => {
  const server = new FakeServer();
  const colleague = server.createUser({ name: "Seán O'Brien" });
  const { platform } = await renderSignedInApp({ server });
  await waitFor(() =>
    expect(platform.storage.getAllKeys().join()).toContain(colleague.id)
  );

  const failRequest = () => Promise.reject(new Error("Network failure"));
  server.setRouteHandlers({ listUnits: failRequest, listUsers: failRequest });
  platform.network.setOnline(false);
  restartApp(platform);
  await openTab("Directory");
  await fillField("Search name, work ID or title", "sean");
  expect(await screen.findByText("Seán O'Brien")).toBeOnTheScreen();
});
