import {
  expect,
  expectAccessible,
  getVisibleText,
  openTab,
  pressButton,
  test
} from "./support";

test("a colleague found by pinyin is added to my contacts", async ({
  server,
  openApp
}) => {
  await server.createUser({
    name: "欧阳明月",
    title: "Archivist",
    phone: "555-0100"
  });
  const page = await openApp(await server.createUser());

  await openTab(page, "Directory");
  await page.getByRole("searchbox").fill("ouyangming");
  await pressButton(page, /欧阳明月/);
  await pressButton(page, "Add to contacts");
  await expect(getVisibleText(page, "Remove from contacts")).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, "Back");
  await pressButton(page, "Clear");
  await pressButton(page, /^My contacts/);

  await expect(getVisibleText(page, "欧阳明月")).toBeVisible();
});

test("a unit that was opened before stays readable offline", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  const { id: unitId } = await server.createUnit();
  const colleague = await server.createUser({ unitId });
  const page = await openApp(await server.createUser({ unitId }));
  await openTab(page, "Directory");
  await pressButton(page, /^My unit/);
  await expect(getVisibleText(page, colleague.name)).toBeVisible();
  await pressButton(page, "Test Office");

  await page.context().setOffline(true);
  await pressButton(page, /^My unit/);

  await expect(page.getByRole("alert")).toContainText("You are offline");
  await expect(getVisibleText(page, colleague.name)).toBeVisible();
  await expectAccessible(page);
});
