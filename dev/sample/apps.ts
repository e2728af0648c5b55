import sharp from "sharp";
import { getExampleAppUrl, PREFERRED_EXAMPLE_APP_PORT } from "../addresses";
import type { SampleOffice } from "./sample_office";
import { FEATURED_WORK_IDS } from "./staff";

const ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 48 48">
  <rect width="48" height="48" fill="#5856d6"/>
  <g fill="none" stroke="#fff" stroke-width="2.2" stroke-linecap="round">
    <circle cx="24" cy="24" r="12"/>
    <path d="M19 27q5 5 10 0M20 20v1.5M28 20v1.5"/>
  </g>
</svg>`;

/** The example app for everyone, and a disabled app of one department. */
export async function loadSampleApps({
  getUser,
  getUnitId
}: SampleOffice): Promise<void> {
  const admin = getUser(FEATURED_WORK_IDS.admin);
  const icon = await admin.call("uploadAttachment", {
    query: { name: "icon.png" },
    body: await sharp(Buffer.from(ICON_SVG)).png().toBuffer()
  });
  await admin.call("registerApp", {
    body: {
      name: "Example app",
      iconUrl: icon.url,
      entryUrl: getExampleAppUrl(PREFERRED_EXAMPLE_APP_PORT),
      allowedUnitIds: [admin.unitId]
    }
  });
  await admin.call("registerApp", {
    body: {
      name: "Invoice archive",
      entryUrl: "https://invoices.lakeside.example/",
      allowedUnitIds: [getUnitId("Finance")],
      enabled: false
    }
  });
}
