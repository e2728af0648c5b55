import { generatePdf } from "@chancery/dev/sample/documents/pdf";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import {
  createFolder,
  getFlags,
  getItem,
  getUnitRoot,
  listChildNames,
  setGrant,
  uploadFile,
  waitUntilIndexed
} from "../support/test_drive";
import { generateRandomHex } from "../support/test_environment";
import {
  chooseFile,
  expect,
  expectAccessible,
  fillField,
  getVisibleText,
  openTab,
  openTile,
  pressButton,
  test
} from "./support";

const BAND_COUNT = 4;

async function openDrive(page: Page) {
  await openTile(page, "Drive");
  return page;
}

async function uploadThroughApp(page: Page, name: string, buffer: Buffer) {
  await chooseFile(page, "Upload", {
    name,
    buffer,
    mimeType: "application/pdf"
  });
}

function getItemRow(page: Page, name: string) {
  return page.getByRole("button", { name: new RegExp(`^${name}`) });
}

async function runItemAction(page: Page, name: string, action: string) {
  await pressButton(page, `Actions for ${name}`);
  await pressButton(page.getByRole("dialog"), action);
}

async function searchDrive(page: Page, text: string) {
  await pressButton(page, "Search text, names and tags");
  await page.getByRole("searchbox").fill(text);
}

/** The fraction of pixels that are not white, in each horizontal band of the displayed page. */
async function measureCoverageByBand(page: Page) {
  const image = page.frameLocator("iframe").getByAltText("Page 1 of 1");
  await expect(image).toHaveAttribute("src", /^data:image/);
  const [, base64] = (await image.getAttribute("src"))!.split(",");
  const pixels = await sharp(Buffer.from(base64, "base64"))
    .greyscale()
    .raw()
    .toBuffer();
  const bandLength = Math.floor(pixels.length / BAND_COUNT);
  return Array.from({ length: BAND_COUNT }, (_value, index) => {
    const band = pixels.subarray(index * bandLength, (index + 1) * bandLength);
    return band.filter(brightness => brightness < 245).length / bandLength;
  });
}

test("acceptance 10: a file that another user has stored uploads at once", async ({
  server,
  openApp
}) => {
  const bytes = await generatePdf([generateRandomHex()]);
  await uploadFile(await server.createUser(), undefined, "original.pdf", bytes);
  const page = await openDrive(await openApp(await server.createUser()));
  const requestMethods: string[] = [];
  page.on("request", request => requestMethods.push(request.method()));

  await uploadThroughApp(page, "copy.pdf", bytes);
  await expect(getItemRow(page, "copy.pdf")).toContainText("Instant");
  expect(requestMethods).not.toContain("PUT");
  await expectAccessible(page);
});

test("acceptance 11: without download the preview is watermarked and has no download button", async ({
  server,
  openApp
}) => {
  const [owner, viewer] = [
    await server.createUser(),
    await server.createUser()
  ];
  const blankFile = await uploadFile(
    owner,
    undefined,
    "plan.pdf",
    await generatePdf([""])
  );
  await setGrant(owner, blankFile, viewer, ["view"]);
  const page = await openDrive(await openApp(viewer));
  const downloadButton = page.getByRole("button", { name: "Download" });

  await openTab(page, "Shared with me");
  await getItemRow(page, "plan.pdf").click();
  expect(Math.min(...(await measureCoverageByBand(page)))).toBeGreaterThan(
    0.005
  );
  await expect(getVisibleText(page, "View only")).toBeVisible();
  await expect(downloadButton).toBeHidden();

  await setGrant(owner, blankFile, viewer, ["view", "download"]);
  await expect(downloadButton).toBeVisible();
  expect(Math.max(...(await measureCoverageByBand(page)))).toBe(0);
});

test("acceptance 12: search finds a PDF's text only for those with access", async ({
  server,
  openApp
}) => {
  const owner = await server.createUser();
  const page = await openDrive(await openApp(owner));
  await uploadThroughApp(
    page,
    "minutes.pdf",
    await generatePdf([generateRandomHex(), "The budget review"])
  );
  await expect(getItemRow(page, "minutes.pdf")).toBeVisible();
  const { items } = await owner.call("searchDrive", {
    query: { q: "minutes" }
  });
  await waitUntilIndexed(owner, items[0].item);

  await searchDrive(page, "budget");
  await pressButton(page, /^minutes.pdf Page 2 .*The budget review/);
  await expect(
    page.frameLocator("iframe").getByAltText("Page 2 of 2")
  ).toBeInViewport();

  const outsiderPage = await openDrive(
    await openApp(await server.createUser())
  );
  await searchDrive(outsiderPage, "budget");
  await expect(getVisibleText(outsiderPage, "No files match.")).toBeVisible();
});

test("a file is moved to a new folder", async ({ server, openApp }) => {
  const user = await server.createUser();
  await uploadFile(user, undefined, "data.zip");
  const page = await openDrive(await openApp(user));

  await runItemAction(page, "data.zip", "Move");
  const picker = page.getByRole("dialog", { name: "Move data.zip" });
  await pressButton(picker, "New folder");
  await fillField(page, "Name", "Archive");
  await pressButton(page, "Create");
  await pressButton(picker, /^Archive/);
  await pressButton(picker, "Move here");
  await expect(getItemRow(page, "data.zip")).toBeHidden();
  await getItemRow(page, "Archive").click();
  await expect(getItemRow(page, "data.zip")).toBeVisible();
});

test("a tag that was typed but not added is saved", async ({
  server,
  openApp
}) => {
  const user = await server.createUser();
  const file = await uploadFile(user, undefined, "data.zip");
  const page = await openDrive(await openApp(user));

  await runItemAction(page, "data.zip", "Tags and attributes");
  await fillField(page, "Tags", "预算");
  await pressButton(page, "Add a tag");
  await fillField(page, "Tags", "urgent");
  await pressButton(page, "Save");
  await expect
    .poll(async () => (await getItem(user, file)).tags)
    .toEqual(["预算", "urgent"]);
});

test("a manager overrides an inherited grant on the sharing screen", async ({
  server,
  openApp
}) => {
  const unit = await server.createUnit();
  const manager = await server.createUser({ unitId: unit.id, role: "admin" });
  const member = await server.createUser({ unitId: unit.id });
  const folder = await createFolder(
    manager,
    await getUnitRoot(manager, unit),
    "Drafts"
  );
  const page = await openDrive(await openApp(manager));

  await openTab(page, "Department");
  await getItemRow(page, unit.name).click();
  await runItemAction(page, "Drafts", "Share");
  await pressButton(page, new RegExp(`Inherited from ${unit.name}`));
  await page.getByRole("checkbox", { name: /^Download/ }).click();
  await pressButton(page, "Save");
  await expect(getVisibleText(page, "View, Upload")).toBeVisible();
  expect(await getFlags(member, folder)).toEqual(["view", "upload"]);
});

test("offline, the listing is marked and an upload waits for the network", async ({
  server,
  openApp,
  allowConsoleError
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  const user = await server.createUser();
  const { spaceId } = await uploadFile(user, undefined, "data.zip");
  const page = await openDrive(await openApp(user));
  await expect(getItemRow(page, "data.zip")).toBeVisible();
  await page.getByRole("button", { name: "Upload" }).waitFor();

  await page.context().setOffline(true);
  await expect(getVisibleText(page, /^You are offline/)).toBeVisible();
  await uploadThroughApp(page, "notes.pdf", await generatePdf(["Notes"]));
  await expect(
    getVisibleText(page, "Uploads when you are back online")
  ).toBeVisible();

  await page.context().setOffline(false);
  await expect(getItemRow(page, "notes.pdf")).toBeVisible();
  expect(await listChildNames(user, { id: spaceId })).toEqual([
    "data.zip",
    "notes.pdf"
  ]);
});
