import { join } from "node:path";
import { translations, type Language } from "@chancery/shared";
import { expect } from "./support";
import { checkScreen } from "./tour/checks";
import { test } from "./tour/fixtures";
import { listAppRoutes, listStopRoutes } from "./tour/routes";
import { runTour } from "./tour/run_tour";
import { TOURS } from "./tour/stops";
import { SMALL_PHONE, writeScreenshots } from "./tour/variants";

const screenshotDirectory = process.env.TOUR_SCREENSHOTS;
const defaultLanguages = screenshotDirectory ? "en,zh-CN" : "en";
const languages = (process.env.TOUR_LANGUAGES || defaultLanguages).split(
  ","
) as Language[];

test.describe.configure({ timeout: 600_000 });

test("the tour has a stop on every navigation route", () => {
  const stops = TOURS.flatMap(tour => tour.stopLists).flatMap(listStops =>
    listStops(translations.en)
  );
  expect(new Set(listStopRoutes(stops))).toEqual(new Set(listAppRoutes()));
});

for (const language of languages) {
  for (const { title, user, stopLists } of TOURS) {
    test(`tour in ${language}, ${title}`, async ({
      openSampleApp,
      allowConsoleError
    }) => {
      allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
      const text = translations[language];
      const page = await openSampleApp(user, language, {
        viewport: SMALL_PHONE
      });
      const stops = stopLists.flatMap(listStops => listStops(text));

      await runTour(page, text, stops, async stop => {
        await checkScreen(page, stop);
        if (screenshotDirectory) {
          await writeScreenshots(
            page,
            join(screenshotDirectory, language),
            stop.name
          );
        }
      });
    });
  }
}
