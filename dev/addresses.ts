export const PREFERRED_APP_PORT = 5173;
export const PREFERRED_EXAMPLE_APP_PORT = 5180;

/** The app's port proxies this path to the server, so the browser makes no cross-origin request. */
export const API_PATH = "/api";

export function getExampleAppUrl(port: number | string): string {
  return `http://127.0.0.1:${port}/example-app`;
}
