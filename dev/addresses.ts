export const PREFERRED_APP_PORT = 5173;

/** The app's port proxies this path to the server, so the browser makes no cross-origin request. */
export const API_PATH = "/api";
