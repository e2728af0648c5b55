import { createId } from "@chancery/client";
import { ApiError, createForbiddenError } from "@chancery/shared";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { render, screen } from "@testing-library/react-native";
import { App } from "../src/app/App";
import {
  createTestPlatform,
  fillField,
  openTab,
  pressButton,
  renderSignedInApp,
  restartApp,
  submitSignIn
} from "./support/render-app";

const SEARCH_LABEL = "Search name, work ID or title";

function renderSignedOutApp(overrides = {}) {
  const server = new FakeServer();
  const platform = { ...createTestPlatform(server), ...overrides };
  render(<App platform={platform} />);
  return { server, platform };
}

async function connectToServer(address: string, overrides = {}) {
  const app = renderSignedOutApp({ presetServerUrl: undefined, ...overrides });
  await fillField("Server address", address);
  await pressButton("Connect");
  return app;
}

async function openDirectory() {
  const server = new FakeServer();
  const unit = server.createUnit("Finance");
  const colleague = server.createUser({
    name: "Grace Liu",
    unitId: unit.id,
    phone: "555-0100"
  });
  const app = await renderSignedInApp({ server });
  await openTab("Directory");
  const publishChange = () =>
    server.context.sendToUsers([app.user.id], {
      type: "topic.change",
      data: { topic: "directory" }
    });
  return { ...app, colleague, publishChange };
}

async function openColleague() {
  await pressButton("Finance");
  await pressButton("Grace Liu");
  await screen.findByText("555-0100");
}

describe("server address", () => {
  test("is asked for only once", async () => {
    const { platform } = await connectToServer(" chancery.example/ ");
    await screen.findByLabelText("Password");
    restartApp(platform);
    expect(
      await screen.findByText("https://chancery.example")
    ).toBeOnTheScreen();
  });

  test("must use https", async () => {
    await connectToServer("http://chancery.example");
    expect(
      await screen.findByText("The address must use https.")
    ).toBeOnTheScreen();
  });

  test("is refused if another kind of server responds", async () => {
    await connectToServer("portal.example", {
      httpAdapter: async () => ({ status: 200, data: "<html>" })
    });
    expect(
      await screen.findByText(/No Chancery server answers/)
    ).toBeOnTheScreen();
  });

  test("erases unsent data when it is changed", async () => {
    const { platform } = await connectToServer("chancery.example");
    platform.storage.set("v1/unsent/drafts/note", '"text"');
    await pressButton("Change server");
    await pressButton("Erase and change");
    await screen.findByLabelText("Server address");
    expect(platform.storage.getAllKeys()).toEqual(["v1/device/preferences"]);
  });
});

describe("sign-in", () => {
  test("explains a wrong password", async () => {
    const { server } = renderSignedOutApp();
    await submitSignIn({ ...server.createUser(), password: "wrong" });
    expect(
      await screen.findByText("The work ID, e-mail or password is wrong.")
    ).toBeOnTheScreen();
  });

  test("follows a password reset", async () => {
    const { server } = renderSignedOutApp();
    const user = server.createUser();
    await fillField("Work ID or e-mail", user.workId);
    await pressButton("Forgot password?");
    await pressButton("Send code");
    await fillField("New password", createId());
    await fillField("Code", server.context.codesByEmail.get(user.email)!);
    await pressButton("Save and sign in");
    expect(
      await screen.findByRole("tab", { name: "Directory" })
    ).toBeOnTheScreen();
  });

  test("uses the phone's language", async () => {
    const platform = createTestPlatform(new FakeServer());
    platform.device.getLanguageTag.mockReturnValue("zh-Hans-CN");
    render(<App platform={platform} />);
    expect(
      await screen.findByRole("button", { name: "登录" })
    ).toBeOnTheScreen();
  });
});

describe("directory", () => {
  test("dials a colleague's work phone", async () => {
    const { platform } = await openDirectory();
    await openColleague();
    await pressButton("555-0100");
    expect(platform.links.dialNumber).toHaveBeenCalledWith("555-0100");
  });

  test("refetches when the server announces a change", async () => {
    const { server, publishChange } = await openDirectory();
    await screen.findByText("Finance");
    server.createUnit("Archives");
    publishChange();
    expect(await screen.findByText("Archives")).toBeOnTheScreen();
  });

  test("is readable offline after a restart", async () => {
    const { platform } = await openDirectory();
    await openColleague();
    platform.network.setOnline(false);
    restartApp(platform);
    await openTab("Directory");
    await openColleague();
    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  });

  test("does not persist search results", async () => {
    const { platform } = await openDirectory();
    await fillField(SEARCH_LABEL, "grace");
    await screen.findByText("Grace Liu");
    expect([...platform.storage.values].join()).not.toMatch(/grace/i);
  });

  test("deletes a cached record that the server no longer allows", async () => {
    const { server, platform, publishChange } = await openDirectory();
    await openColleague();
    server.setRouteHandlers({
      getUser: () => Promise.reject(createForbiddenError("Access was revoked"))
    });
    publishChange();
    await screen.findByText("You do not have permission to do this.");
    expect(screen.queryByText("555-0100")).toBeNull();
    expect(platform.storage.getAllKeys().join()).not.toContain("getUser");
  });

  test("offers a retry after a server error", async () => {
    const { server, colleague } = await openDirectory();
    server.setRouteHandlers({
      getUser: jest
        .fn()
        .mockRejectedValueOnce(
          new ApiError(500, "server_error", "Injected failure")
        )
        .mockResolvedValue(colleague)
    });
    await pressButton("Finance");
    await pressButton("Grace Liu");
    await pressButton("Retry");
    expect(await screen.findByText("555-0100")).toBeOnTheScreen();
  });
});
