import "@chancery/mobile/platform/install-crypto";
import { App } from "@chancery/mobile/app";
import { registerApp } from "@chancery/mobile/platform/register-app";
import { API_PATH, PREFERRED_APP_PORT } from "../addresses";
import { createLocalPushService } from "../push/local-push-service";

registerApp(App, {
  presetServerUrl: `http://127.0.0.1:${PREFERRED_APP_PORT}${API_PATH}`,
  createPushService: createLocalPushService
});
