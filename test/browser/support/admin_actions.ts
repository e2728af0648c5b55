import type { Page } from "@playwright/test";
import { formatCsv } from "../../support/test_admin";
import { pressButton } from "./app_actions";

export async function chooseStaffFile(
  page: Page,
  buttonName: string,
  records: Record<string, string>[]
) {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (
    await chooser
  ).setFiles({
    name: "staff.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(formatCsv(records))
  });
}
