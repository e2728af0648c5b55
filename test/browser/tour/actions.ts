import type { Translation } from "@chancery/shared";
import type { Page } from "@playwright/test";

export type TourAction = (page: Page) => Promise<unknown>;

export interface TourStop {
  /** Names the test step and the screenshot. */
  name: string;
  /** The navigation route that `actions` must reach. Omitted where they stay on the parent's route. */
  route?: string;
  /** The screen shows a UUID on purpose. */
  allowsUuid?: boolean;
  /** They start from the parent stop's screen. */
  actions: TourAction[];
  /** Visited before the screens and sheets that `actions` opened are closed. */
  stops?: TourStop[];
}

export type StopListFactory = (text: Translation) => TourStop[];

type Role = Parameters<Page["getByRole"]>[0];

/** Matches an accessible name that starts with `label`, with any value in its `{{placeholders}}`. */
function createNamePattern(label: string) {
  const source = label
    .split(/\{\{.*?\}\}/)
    .map(part => part.replace(/[.*+?^${}()|[\]\\/]/g, "\\$&"))
    .join(".+");
  return new RegExp(`^${source}($|[\\s,:(，：（])`);
}

/** Searches the topmost sheet or dialog, or the screen when none is open. */
async function findControl(page: Page, role: Role, label: string | RegExp) {
  const dialogs = page.locator("[role=dialog]");
  const scope = (await dialogs.count()) > 0 ? dialogs.last() : page;
  const name = typeof label === "string" ? createNamePattern(label) : label;
  return scope.getByRole(role, { name }).first();
}

function tapControl(role: Role, label: string | RegExp): TourAction {
  return async page => (await findControl(page, role, label)).click();
}

export function tapButton(label: string | RegExp) {
  return tapControl("button", label);
}

export function tapTab(label: string) {
  return tapControl("tab", label);
}

/** Holds until a sheet opens. */
export function longPressText(text: string): TourAction {
  return async page => {
    await page.getByText(text).filter({ visible: true }).last().hover();
    await page.mouse.down();
    await page.getByRole("dialog").waitFor();
    await page.mouse.up();
  };
}

export function enterSearchText(text: string): TourAction {
  return page =>
    Promise.all([
      page.waitForResponse(response => response.url().includes(`q=${text}`)),
      page.getByRole("searchbox").fill(text)
    ]);
}

export function chooseCsvFiles(
  buttonLabel: string,
  fileNames: string[],
  content: string
): TourAction {
  return async page => {
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      tapButton(buttonLabel)(page)
    ]);
    await chooser.setFiles(
      fileNames.map(name => ({
        name,
        mimeType: "text/csv",
        buffer: Buffer.from(content)
      }))
    );
  };
}

/** Restarts the app in one of the states of `dev/browser/scenarios.ts`. */
export function restartInScenario(
  scenario: string,
  expectedHeading: string
): TourAction {
  return async page => {
    await page.goto(new URL(`/?scenario=${scenario}`, page.url()).href);
    await page.getByRole("heading", { name: expectedHeading }).waitFor();
  };
}

export function disconnectNetwork(): TourAction {
  return page => page.context().setOffline(true);
}

/** The preview and third-party apps render in a frame, which the idle check cannot see. */
export function waitForFrameContent(selector: string): TourAction {
  return page =>
    page.frameLocator("iframe").locator(selector).first().waitFor();
}
