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

export async function openTile(page: Page, name: string | RegExp) {
  await openTab(page, "Workbench");
  await pressButton(page, name);
}

/** Presses the button `name`, then the button of the same name in the dialog that it opens. */
export async function confirmAction(page: Page, name: string) {
  await pressButton(page, name);
  await pressButton(page.getByRole("dialog"), name);
}

/** Presses the button that opens the file chooser, and selects `file` there. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer }
) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}
