import "./frame-viewport";
import { App } from "@chancery/mobile/app";
import { createRoot } from "react-dom/client";
import { createBrowserPlatform } from "./platform/create-browser-platform";
import { getRootElement } from "./root-element";
import { applyScenario } from "./scenarios";

const appProps = applyScenario(await createBrowserPlatform());
createRoot(getRootElement()).render(<App {...appProps} />);
