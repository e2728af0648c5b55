import type { Locator, Page } from "@playwright/test";
import { fillField, pressButton } from "./app_actions";

export function getChatHistory(page: Page) {
  return page.getByRole("region", { name: "Chat history" });
}

export function getHistoryText(page: Page, text: string | RegExp) {
  return getChatHistory(page).getByText(text, { exact: true });
}

/** From the Messages tab. */
export function openChat(page: Page, title: string) {
  return page.getByRole("button", { name: title }).click();
}

/** From the Messages tab, for a chat that is not listed yet. */
export async function startDirectChat(
  page: Page,
  person: { name: string; workId: string }
) {
  await page.getByRole("button", { name: "New chat" }).first().click();
  await page.getByRole("searchbox").fill(person.workId);
  await page.getByRole("checkbox", { name: person.name }).click();
  await pressButton(page, /^Start chat/);
}

export async function sendText(page: Page, text: string) {
  await fillField(page, "Message", text);
  await pressButton(page, "Send");
}

/** Long-presses `message` and returns its sheet. */
export async function openMessageSheet(message: Locator) {
  const page = message.page();
  const sheet = page.getByRole("dialog", { name: "Message actions" });
  await message.hover();
  await page.mouse.down();
  await sheet.waitFor();
  await page.mouse.up();
  return sheet;
}
