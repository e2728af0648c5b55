import type { Page } from "@playwright/test";
import { createTestChat } from "../support/test_chat";
import { expect, getVisibleText, test as base } from "./support";

const MESSAGE_TEXT = "The minister is here";

function getNotifications(page: Page) {
  return page
    .getByRole("region", { name: "System notifications" })
    .getByRole("button");
}

const test = base.extend<{
  /** A page that shows the notification of a new message. */
  notified: { page: Page; recallMessage: () => Promise<void> };
}>({
  notified: async ({ server, openApp }, use) => {
    const [id, ann, bo] = await createTestChat(server);
    await bo.chat.sendMessage(id, "Good morning");
    const page = await openApp(ann, { hasNotificationBanners: true });
    await expect(page).toHaveTitle("(1) Chancery");
    const message = await bo.chat.sendMessage(id, MESSAGE_TEXT);
    await expect(getNotifications(page)).toHaveText(bo.name + MESSAGE_TEXT);
    await use({ page, recallMessage: () => bo.chat.recallMessage(message.id) });
  }
});

test("a tap on a message's notification opens its chat", async ({
  notified: { page }
}) => {
  await getNotifications(page).click();

  await expect(page.getByLabel("Chat history")).toContainText(MESSAGE_TEXT);
});

test("a recall removes the message's notification", async ({
  notified: { page, recallMessage }
}) => {
  await recallMessage();

  await expect(getVisibleText(page, /recalled/)).toBeVisible();
  // A retrying assertion would also pass once the banner expires.
  expect(await getNotifications(page).count()).toBe(0);
});
