import { MAX_LOGIN_FAILURES } from "@chancery/shared";
import { generateRandomHex } from "../support/test_environment";
import { generateIdentity } from "../support/test_server";
import {
  expect,
  expectAccessible,
  fillField,
  pressButton,
  submitSignIn,
  test
} from "./support";

test("a new member activates the account with the mailed code", async ({
  server,
  openApp
}) => {
  const { admin, mailer } = server;
  const user = await admin.call("createUser", {
    body: { ...generateIdentity(), unitId: admin.unitId }
  });
  const page = await openApp(null);

  await pressButton(page, "Activate account");
  await fillField(page, "Work ID or e-mail", user.workId);
  await fillField(page, "Code", await mailer.takeCode(user.email));
  await fillField(page, "New password", generateRandomHex());
  await expectAccessible(page);
  await pressButton(page, "Activate and sign in");

  await expect(page.getByRole("tab", { name: "Directory" })).toBeVisible();
});

test("a locked account shows its unlock time in the phone's time zone", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/status of 423/);
  const user = await server.createUser();
  server.clock.setTime("2027-03-01T10:00:00+08:00");
  for (let count = 0; count < MAX_LOGIN_FAILURES; count++) {
    await server.anonymous.sendRequest("POST", "/auth/login", {
      login: user.workId,
      password: "wrong"
    });
  }
  const page = await openApp(null, { colorScheme: "dark" });

  await submitSignIn(page, user);

  await expect(page.getByRole("alert")).toContainText("locked until 10:15");
  await expectAccessible(page);
});

test("a session that is revoked elsewhere returns to sign-in with a notice", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/status of 401/);
  const user = await server.createUser();
  const page = await openApp(user);

  const { items } = await user.call("listSessions");
  await user.call("revokeSession", {
    params: { id: items.find(session => !session.isCurrent)!.id }
  });

  await expect(page.getByText("anything unsent is kept")).toBeVisible();
});
