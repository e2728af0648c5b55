import {
  serveBrowserApp,
  type RunningBrowserApp
} from "@chancery/dev/server/browser_app";
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page
} from "@playwright/test";
import { startTestServer, type TestServer } from "../../support/test_server";
import { submitSignIn, type Credentials } from "./app_actions";

interface OpenAppOptions extends BrowserContextOptions {
  /** Another server than the worker's. */
  serverUrl?: string;
  /** Off by default, because banners cover the header and repeat the screen's text. */
  hasNotificationBanners?: boolean;
}

function hideNotificationBanners() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(".notification-tray { display: none }");
  document.adoptedStyleSheets.push(styleSheet);
}

interface TestFixtures {
  /** Opens the app as on a new phone, signed in as `user`, or at the sign-in screen for null. */
  openApp: (
    user: Credentials | null,
    options?: OpenAppOptions
  ) => Promise<Page>;
  /** Declares an expected console error. Chromium logs one for each refused or failed request. */
  allowConsoleError: (pattern: RegExp) => void;
  errorLog: { messages: string[]; allowedPatterns: RegExp[] };
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    // Playwright requires a destructuring pattern here, and ESLint forbids an empty one.
    async ({ browserName: _browserName }, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: "worker" }
  ],

  errorLog: async ({ browserName: _browserName }, use) => {
    const messages: string[] = [];
    const allowedPatterns: RegExp[] = [];
    await use({ messages, allowedPatterns });
    expect(
      messages.filter(
        message => !allowedPatterns.some(pattern => pattern.test(message))
      ),
      "undeclared browser errors"
    ).toEqual([]);
  },

  allowConsoleError: ({ errorLog }, use) =>
    use(pattern => errorLog.allowedPatterns.push(pattern)),

  openApp: async ({ browser, server, errorLog }, use) => {
    const contexts: BrowserContext[] = [];
    const apps: RunningBrowserApp[] = [];

    await use(
      async (
        user,
        {
          serverUrl = server.url,
          hasNotificationBanners,
          ...contextOptions
        } = {}
      ) => {
        const app = await serveBrowserApp({
          outputDirectory: process.env.BROWSER_APP_DIRECTORY!,
          serverUrl
        });
        apps.push(app);
        const context = await browser.newContext(contextOptions);
        contexts.push(context);
        if (!hasNotificationBanners) {
          await context.addInitScript(hideNotificationBanners);
        }
        context.on("weberror", event =>
          errorLog.messages.push(String(event.error().stack))
        );
        context.on("console", message => {
          if (message.type() === "error") {
            errorLog.messages.push(
              `${message.text()} (${message.location().url})`
            );
          }
        });

        const page = await context.newPage();
        await page.goto(app.url);
        if (user) {
          await submitSignIn(
            page,
            user,
            contextOptions.locale?.startsWith("zh") ? "zh-CN" : "en"
          );
          await page.getByRole("tablist").last().waitFor();
        }
        return page;
      }
    );

    await Promise.all(contexts.map(context => context.close()));
    await Promise.all(apps.map(app => app.stop()));
    server.clock.followSystemClock();
  }
});
