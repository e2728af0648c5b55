import { SAMPLE_TIME_ZONE } from "@chancery/dev/sample/attendance";
import { SAMPLE_RULE } from "@chancery/dev/sample/generated_punches";
import { FEATURED_WORK_IDS } from "@chancery/dev/sample/staff";
import type { BrowserContextOptions, Page } from "@playwright/test";
import { submitSignIn, test as base } from "../support";
import {
  startSampleServer,
  TOUR_TIME,
  type SampleServer
} from "./sample_server";
import type { Language } from "@chancery/shared";

/** Null stays signed out. */
export type SampleUser = keyof typeof FEATURED_WORK_IDS | null;

interface TourFixtures {
  /** Opens the app at the sample office's door, at `TOUR_TIME`. */
  openSampleApp: (
    user: SampleUser,
    language: Language,
    options?: BrowserContextOptions
  ) => Promise<Page>;
}

const LOCALES = { en: "en-GB", "zh-CN": "zh-CN" };

export const test = base.extend<TourFixtures, { sampleServer: SampleServer }>({
  sampleServer: [
    async ({ browserName: _browserName }, use) => {
      const server = await startSampleServer();
      await use(server);
      await server.close();
    },
    { scope: "worker", timeout: 300_000 }
  ],

  openSampleApp: ({ openApp, sampleServer }, use) =>
    use(async (user, language, options) => {
      const page = await openApp(null, {
        serverUrl: sampleServer.url,
        locale: LOCALES[language],
        timezoneId: SAMPLE_TIME_ZONE,
        permissions: ["geolocation"],
        geolocation: {
          latitude: SAMPLE_RULE.lat + 0.0003,
          longitude: SAMPLE_RULE.lng,
          accuracy: 10
        },
        ...options
      });
      await page.clock.setSystemTime(TOUR_TIME);
      if (user) {
        await submitSignIn(
          page,
          { workId: FEATURED_WORK_IDS[user], password: sampleServer.password },
          language
        );
        await page.getByRole("tablist").waitFor();
      }
      return page;
    })
});
