import { screen } from "@testing-library/react-native";
import {
  applyDrag,
  FULL_REGION
} from "../src/features/screenshot/crop-geometry";
import { openTab, pressButton, renderSignedInApp } from "./support/render-app";

describe("applyDrag", () => {
  const pictureSize = { width: 400, height: 800 };
  const box = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };

  it.each([
    [
      "draws a box on the uncropped picture",
      FULL_REGION,
      [300, 600, 100, 200],
      box
    ],
    [
      "draws a new box from outside",
      box,
      [0, 0, 40, 80],
      { x: 0, y: 0, width: 0.1, height: 0.1 }
    ],
    [
      "moves the box up to the picture's edge",
      box,
      [200, 400, 900, 400],
      { ...box, x: 0.5 }
    ],
    [
      "resizes by a corner",
      box,
      [300, 600, 400, 800],
      { ...box, width: 0.75, height: 0.75 }
    ],
    [
      "resizes by one edge",
      box,
      [200, 200, 250, 0],
      { ...box, y: 0, height: 0.75 }
    ],
    ["keeps a minimum size", box, [300, 400, 0, 400], { ...box, width: 0.08 }]
  ])("%s", (_name, region, [fromX, fromY, toX, toY], expectedRegion) => {
    const drag = { from: { x: fromX, y: fromY }, to: { x: toX, y: toY } };
    expect(applyDrag(region, drag, pictureSize)).toEqual(expectedRegion);
  });
});

describe("a screenshot from a header", () => {
  async function takeScreenshot() {
    const { platform } = await renderSignedInApp();
    await openTab("Directory");
    await pressButton("Screenshot");
    return platform;
  }

  it("is saved to the camera roll as cropped", async () => {
    const { cameraRoll, screenCapture } = await takeScreenshot();
    await pressButton("Save to photos");
    await screen.findByText("Saved to your photos");
    const croppedImage = await screenCapture.cropImage.mock.results[0].value;
    expect(cameraRoll.saveFile).toHaveBeenCalledWith(croppedImage.file);
  });

  it("leaves no file when it is closed", async () => {
    const { files } = await takeScreenshot();
    await pressButton("Close");
    expect(await files.listFiles()).toEqual([]);
  });
});
