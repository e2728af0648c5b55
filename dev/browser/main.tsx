import "./frame-viewport";
import { App } from "@chancery/mobile/app";
import { createRoot } from "react-dom/client";
import { createBrowserPlatform } from "./platform/create-browser-platform";
import { getRootElement } from "./root-element";

const platform = await createBrowserPlatform();
createRoot(getRootElement()).render(<App platform={platform} />);
