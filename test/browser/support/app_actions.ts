import { translations, type Language } from "@chancery/shared";
import type { Locator, Page } from "@playwright/test";

export interface Credentials {
  workId: string;
  password: string;
}

export async function submitSignIn(
  page: Page,
  { workId, password }: Credentials,
  language: Language = "en"
) {
  const text = translations[language].accounts;
  await fillField(page, text.login, workId);
  await fillField(page, text.password, password);
  await pressButton(page, text.signIn);
}

/** A notification that is sent before the socket is ready is never shown. */
export async function signInAndWaitForSocket(page: Page, user: Credentials) {
  const sessionReady = page
    .waitForEvent("websocket")
    .then(socket =>
      socket.waitForEvent("framereceived", ({ payload }) =>
        payload.includes("session.ready")
      )
    );
  await submitSignIn(page, user);
  await sessionReady;
}

/** A string `name` must match the whole accessible name. */
export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true }).click();
}

export function fillField(scope: Page | Locator, name: string, text: string) {
  return scope.getByRole("textbox", { name, exact: true }).fill(text);
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

/** Unlike `getByText`, skips the screens that are mounted behind the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(":visible:not([aria-hidden=true] *)"));
}
