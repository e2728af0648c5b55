import { join } from "node:path";
import { translations, type Language } from "@chancery/shared";
import sharp from "sharp";
import { enterSearchText, tapButton, tapTab, type TourAction } from "./actions";
import { test, type SampleUser } from "./fixtures";
import { runTour } from "./run_tour";
import { REGULAR_PHONE } from "./variants";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../../../docs/images");
const GAP = 24;
const { width, height } = REGULAR_PHONE;
const { en } = translations;

interface StripScreen {
  actions: TourAction[];
  user?: SampleUser;
  language?: Language;
  colorScheme?: "light" | "dark";
}

function openTile(label: string) {
  return [tapTab(en.common.tabs.Workbench), tapButton(label)];
}

const SCREENS_BY_FILE_NAME: Record<string, StripScreen[]> = {
  "screens-workday.png": [
    { actions: [] },
    { actions: [tapButton(/Budget team/)] },
    { user: "approver", actions: [tapTab(en.common.tabs.Workbench)] },
    {
      user: "approver",
      actions: [...openTile(en.approvals.title), tapButton(/Ben Carter/)]
    },
    { actions: openTile(en.attendance.title) }
  ],
  "screens-office.png": [
    { actions: openTile(en.calendar.title) },
    {
      actions: [
        ...openTile(en.drive.title),
        tapButton(en.drive.search.placeholder),
        enterSearchText("budget")
      ]
    },
    { actions: openTile(en.mail.title) },
    {
      colorScheme: "dark",
      actions: [
        ...openTile(en.attendance.title),
        tapTab(en.attendance.monthTab)
      ]
    },
    {
      user: "colleague",
      language: "zh-CN",
      colorScheme: "dark",
      actions: [tapButton(/财务处工作群/)]
    }
  ]
};

function drawRoundedRectangle(attributes: string) {
  return Buffer.from(
    `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="22" ${attributes}/></svg>`
  );
}

function frameScreenshot(screenshot: Buffer) {
  return sharp(screenshot)
    .resize(width, height)
    .composite([
      { input: drawRoundedRectangle('fill="#fff"'), blend: "dest-in" },
      {
        input: drawRoundedRectangle(
          'fill="none" stroke="#aab4ba" stroke-width="2"'
        )
      }
    ])
    .toBuffer();
}

async function writeStrip(fileName: string, screenshots: Buffer[]) {
  const frames = await Promise.all(screenshots.map(frameScreenshot));
  await sharp({
    create: {
      width: frames.length * (width + GAP) - GAP,
      height,
      channels: 4,
      background: "transparent"
    }
  })
    .composite(
      frames.map((input, index) => ({
        input,
        left: index * (width + GAP),
        top: 0
      }))
    )
    .png({ palette: true, dither: 0 })
    .toFile(join(OUTPUT_DIRECTORY, fileName));
}

for (const [fileName, screens] of Object.entries(SCREENS_BY_FILE_NAME)) {
  test(`write docs/images/${fileName}`, async ({ openSampleApp }) => {
    const screenshots: Buffer[] = [];
    for (const {
      actions,
      user = "staff",
      language = "en",
      colorScheme = "light"
    } of screens) {
      const page = await openSampleApp(user, language, {
        colorScheme,
        viewport: REGULAR_PHONE,
        deviceScaleFactor: 2
      });
      await runTour(
        page,
        translations[language],
        [{ name: fileName, actions }],
        async () => {
          screenshots.push(await page.screenshot());
        }
      );
      await page.close();
    }
    await writeStrip(fileName, screenshots);
  });
}
