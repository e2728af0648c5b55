// A complete third-party app, as docs/integration.md describes one. It uses none of Chancery's code.
import type { RequestListener } from "node:http";

interface ExampleAppSettings {
  chanceryUrl: string;
  appId: string;
  appSecret: string;
}

interface Identity {
  id: string;
  workId: string;
  name: string;
}

interface Page {
  status: number;
  heading: string;
  message: string;
}

const EXCHANGE_TIMEOUT_MS = 10_000;

const RESPONSE_HEADERS = {
  "Content-Type": "text/html; charset=utf-8",
  "Cache-Control": "no-store",
  "Referrer-Policy": "no-referrer"
};

const SIGNED_OUT_PAGE: Page = {
  status: 401,
  heading: "You are not signed in",
  message: "Open this app from the Workbench."
};

const ERROR_PAGE: Page = {
  status: 502,
  heading: "Sign-in is unavailable",
  message: "Try again in a moment."
};

/** Resolves with null if Chancery refuses the token or the secret. */
async function exchangeToken(
  { chanceryUrl, appId, appSecret }: ExampleAppSettings,
  token: string
): Promise<Identity | null> {
  const response = await fetch(`${chanceryUrl}/apps/${appId}/identity`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ secret: appSecret, token }),
    signal: AbortSignal.timeout(EXCHANGE_TIMEOUT_MS)
  });
  if (response.status === 400 || response.status === 401) return null;
  if (!response.ok) {
    throw new Error(`The token exchange answered ${response.status}`);
  }
  return (await response.json()) as Identity;
}

async function loadPage(
  settings: ExampleAppSettings,
  requestUrl: string
): Promise<Page> {
  const { searchParams } = new URL(requestUrl, "http://localhost");
  const token = searchParams.get("chancery_token");
  const user = token && (await exchangeToken(settings, token));
  if (!user) return SIGNED_OUT_PAGE;
  return {
    status: 200,
    heading: `Hello, ${user.name}`,
    message: `Chancery signed you in with work ID ${user.workId}.`
  };
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderPage({ heading, message }: Page): string {
  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Example app</title>
  <style>
    html { color-scheme: light dark; background: Canvas; font: 16px/1.4 system-ui, sans-serif; }
    body { margin: 25vh 24px 0; text-align: center; }
  </style>
  <h1>${escapeHtml(heading)}</h1>
  <p>${escapeHtml(message)}</p>
</html>`;
}

export function createExampleApp(
  settings: ExampleAppSettings
): RequestListener {
  return (request, response) => {
    const sendPage = (page: Page): void => {
      response.writeHead(page.status, RESPONSE_HEADERS).end(renderPage(page));
    };
    loadPage(settings, request.url ?? "/").then(sendPage, (error: unknown) => {
      console.error(error);
      sendPage(ERROR_PAGE);
    });
  };
}
