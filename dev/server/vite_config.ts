import { join } from "node:path";
import react from "@vitejs/plugin-react";
import { createLogger, type InlineConfig, type Logger } from "vite";

// Libraries ship their react-native-web code in `.web` files. The app has none of its own.
const EXTENSIONS = [
  ".web.mjs",
  ".web.js",
  ".web.ts",
  ".web.tsx",
  ".mjs",
  ".js",
  ".ts",
  ".tsx",
  ".json"
];
// Some React Native libraries ship JSX in `.js` files.
const MODULE_TYPES = { ".js": "jsx" } as const;

const DISCONNECT_PATTERN =
  /proxy.*error[^]*(ECONNRESET|EPIPE|ended by the other party)/;

/** The proxy would otherwise print a stack trace whenever a page reloads with an open socket. */
function createFilteredLogger(): Logger {
  const logger = createLogger("warn", { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!DISCONNECT_PATTERN.test(message)) logger.error(message, options);
    }
  };
}

export function createViteConfig(
  mode: "development" | "production"
): InlineConfig {
  return {
    configFile: false,
    root: join(import.meta.dirname, "../browser"),
    cacheDir: join(import.meta.dirname, "../.data/vite"),
    mode,
    logLevel: "warn",
    customLogger: createFilteredLogger(),
    plugins: [react()],
    define: { __DEV__: String(mode === "development"), global: "globalThis" },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
      extensions: EXTENSIONS
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES
      }
    },
    build: {
      // The app is one bundle, as on a phone.
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES }
    }
  };
}
