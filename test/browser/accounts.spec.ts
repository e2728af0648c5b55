import { MAX_LOGIN_FAILURES } from "@chancery/shared";
import { findAccountCode } from "../support/memory_mailer";
import { generateRandomHex } from "../support/test_environment";
import { generateIdentity } from "../support/test_server";
import { waitUntil } from "../support/wait_until";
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

test("a new e-mail address is confirmed with the code sent to the old one", async ({
  server,
  openApp
}) => {
  const user = await server.createUser();
  const { email } = generateIdentity();
  await server.admin.call("updateUser", {
    params: { id: user.id },
    body: { email }
  });
  const mail = await waitUntil(() =>
    server.mailer.messages.find(({ text }) => String(text).includes(email))
  );
  const page = await openApp(null);

  await pressButton(page, "Confirm new e-mail");
  await fillField(page, "Work ID or e-mail", user.workId);
  await fillField(page, "Code", findAccountCode(mail.text)!);
  await pressButton(page, "Confirm");

  await expect(page.getByRole("status")).toContainText("is confirmed");
  expect((await user.call("getAccount")).email).toBe(email);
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
