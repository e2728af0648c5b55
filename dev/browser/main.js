import { App } from "@chancery/mobile/app";
import { createElement } from "react";
import { createRoot } from "react-dom/client";
import { createBrowserPlatform } from "./platform/create-browser-platform";
import { getRootElement } from "./root-element";

const platform = await createBrowserPlatform();
createRoot(getRootElement()).render(createElement(App, { platform }));
