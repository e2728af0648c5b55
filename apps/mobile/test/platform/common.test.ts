import { Linking } from "react-native";
import {
  convertRegionToPixels,
  createSystemLinks,
  ExclusiveOutput
} from "../../src/platform/common";

test("a second output starts only after the first has stopped", async () => {
  const output = new ExclusiveOutput("playback");
  const events: string[] = [];
  let firstOutcome;
  await new Promise(resolve => {
    firstOutcome = output
      .runTask({ start: resolve, stop: () => void events.push("stop first") })
      .catch(error => error.reason);
  });
  await output.runTask({
    start({ onEnd }) {
      events.push("start second");
      onEnd();
    },
    stop: () => void events.push("stop second")
  });
  expect(await firstOutcome).toBe("cancelled");
  expect(events).toEqual(["stop first", "start second", "stop second"]);
});

test.each([
  [
    { x: -0.1, y: 0.5, width: 2, height: 0.6 },
    { x: 0, y: 100, width: 100, height: 100 }
  ],
  [
    { x: 1, y: 1, width: 0, height: 0 },
    { x: 99, y: 199, width: 1, height: 1 }
  ]
])("the crop region %j stays inside the image", (region, expectedPixels) => {
  expect(convertRegionToPixels(region, { width: 100, height: 200 })).toEqual(
    expectedPixels
  );
});

test("a phone number is dialled without its formatting", async () => {
  await createSystemLinks(jest.fn()).dialNumber("+86 (21) 5555-0100");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+862155550100");
});

test("a link that is not a web page is refused", async () => {
  await expect(
    createSystemLinks(jest.fn()).openWebPage("intent://scan")
  ).rejects.toMatchObject({ ability: "links" });
});
