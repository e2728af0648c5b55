import "./src/platform/native/install-crypto";
import { App } from "./src/app/App";
import { registerApp } from "./src/platform/native/register-app";

registerApp(App);
