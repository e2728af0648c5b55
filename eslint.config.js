import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import typescript from "typescript-eslint";
import { noBareText } from "./dev/eslint/no-bare-text.js";

const TEST_FILES = ["**/test/**"];

const developmentCode = {
  regex: "^@chancery/(dev|test|bench)(/|$)|^(\\.\\./)+(dev|test|bench)/",
  message: "Shipped source must not import from dev/, test/ or bench/."
};
const serverPackage = {
  group: ["@chancery/server", "@chancery/server/*", "node:*"],
  message: "This code runs on the phone."
};
const nativeLibraries = {
  regex:
    "^(@notifee/|@react-native-(camera-roll|clipboard|community|documents|firebase)/|react-native-(biometrics|blob-util|compressor|create-thumbnail|device-info|geolocation-service|haptic-feedback|image-picker|keychain|mmkv|nitro-|permissions|quick-|share|tts|video|view-shot|webview))",
  message: "Native-only libraries belong in platform/native/."
};
const barrelModules = {
  regex: "^(lucide-react-native|date-fns|date-fns/locale)$",
  allowTypeImports: true,
  message: "Import by path: Metro bundles every export of a barrel module."
};
const userInterface = {
  regex: "^(react$|react-native|@chancery/mobile)",
  message: "Packages must not depend on React or on the app."
};
const clientPackage = {
  group: ["@chancery/client"],
  message: "Imports run screen → client → shared."
};

// The ES2022 type library declares these, so the type check accepts them.
const missingIntlApis = [
  "DisplayNames",
  "ListFormat",
  "Locale",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf"
].map(property => ({ object: "Intl", property, message: "Hermes lacks it." }));
const partialGlobals = ["URL", "URLSearchParams"].map(name => ({
  name,
  message: "React Native implements only part of it."
}));
const anyFeature = {
  regex: "/features/",
  message: "Code that features share must not depend on a feature."
};
const featureInternals = {
  regex: "/features/[^/]+/(?!navigation$|screens/)",
  message: "Import only a feature's index.ts, navigation.ts or screens."
};
const appRestrictions = [serverPackage, nativeLibraries, barrelModules];

/** `depth` is the number of directories between features/ and the importing file. */
function restrictFeatureImports(depth) {
  return restrictImports(
    `apps/mobile/src/features/${"*/".repeat(depth)}*`,
    ...appRestrictions,
    {
      regex: `^(\\.\\./){${depth}}[^./]+/`,
      message: "Import another feature only through its index.ts."
    }
  );
}

function restrictLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join("|")})/`,
    message: "Imports run router → service → repository."
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [developmentCode, ...patterns] }
      ]
    }
  };
}

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.data/",
    "**/test-results/",
    "apps/mobile/android/",
    "apps/mobile/ios/"
  ]),
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: "error", curly: ["error", "multi-line", "consistent"] }
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.recommended]
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname
      }
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true }
      ]
    }
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true }
      ]
    }
  },
  {
    files: ["apps/mobile/src/**", "dev/**/*.tsx"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error"
    }
  },
  {
    files: ["apps/mobile/src/**", "packages/*/src/**"],
    plugins: { phone: { rules: { "no-bare-text": noBareText } } },
    rules: {
      "phone/no-bare-text": "error",
      "no-restricted-properties": ["error", ...missingIntlApis],
      "no-restricted-globals": ["error", ...partialGlobals]
    }
  },
  restrictImports(
    "packages/shared/src/**",
    serverPackage,
    userInterface,
    clientPackage,
    barrelModules
  ),
  restrictImports(
    "packages/client/src/**",
    serverPackage,
    userInterface,
    barrelModules
  ),
  restrictImports("apps/mobile/src/**", ...appRestrictions, anyFeature),
  restrictImports(
    "apps/mobile/src/{app,navigation}/**",
    ...appRestrictions,
    featureInternals
  ),
  [1, 2, 3].map(restrictFeatureImports),
  restrictImports(
    "apps/mobile/src/platform/native/**",
    serverPackage,
    barrelModules
  ),
  restrictImports("apps/mobile/index.js", serverPackage),
  restrictImports("server/src/**", clientPackage),
  restrictImports(
    "server/src/{routers,websocket,outbox}/**",
    clientPackage,
    restrictLayers("repository")
  ),
  restrictImports(
    "server/src/service/**",
    clientPackage,
    restrictLayers("routers")
  ),
  restrictImports(
    "server/src/repository/**",
    clientPackage,
    restrictLayers("routers", "service", "websocket", "outbox")
  )
);
