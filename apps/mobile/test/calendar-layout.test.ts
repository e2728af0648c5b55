import fc from "fast-check";
import {
  layOutDay,
  listEntriesOfDay
} from "../src/features/calendar/day-layout";
import { splitTitleLines } from "../src/features/calendar/title-lines";
import { getDaySpan } from "../src/i18n";

const DAY = getDaySpan("2027-01-12");

/** Hours from the midnight that starts `DAY`. */
function buildSpan(startHour: number, endHour: number) {
  const convertHour = (hour: number) =>
    new Date(2027, 0, 12, 0, hour * 60).toISOString();
  return { start: convertHour(startHour), end: convertHour(endHour) };
}

function listColumns(...hours: [number, number][]) {
  const blocks = layOutDay(
    hours.map(([start, end]) => buildSpan(start, end)),
    DAY
  );
  return blocks.map(
    ({ columnIndex, columnSpan, columnCount }) =>
      `${columnIndex}+${columnSpan}/${columnCount}`
  );
}

test("overlapping events share the width, and the next one has all of it", () => {
  expect(listColumns([9, 11], [10, 12], [12, 13])).toEqual([
    "0+1/2",
    "1+1/2",
    "0+1/1"
  ]);
});

test("an event widens into the free columns at its right", () => {
  expect(listColumns([9, 13], [9, 10], [9, 10], [11, 12]).at(-1)).toBe("1+2/3");
});

test("an event across midnight has a part in each day", () => {
  const entries = [buildSpan(22, 26)];
  expect(layOutDay(entries, DAY)).toMatchObject([
    { startMinute: 1320, endMinute: 1440 }
  ]);
  expect(layOutDay(entries, getDaySpan("2027-01-13"))).toMatchObject([
    { startMinute: 0, endMinute: 120 }
  ]);
});

test("an event that ends at midnight is absent from the next day", () => {
  expect(listEntriesOfDay([buildSpan(-2, 0)], DAY)).toEqual([]);
});

test("no block covers another", () => {
  const span = fc
    .tuple(fc.nat(95), fc.integer({ min: 1, max: 20 }))
    .map(([start, length]) => buildSpan(start / 4, (start + length) / 4));
  const property = fc.property(
    fc.array(span, { maxLength: 30, size: "max" }),
    entries => {
      const blocks = layOutDay(entries, DAY);
      for (const block of blocks) {
        const intersecting = blocks.filter(
          other =>
            other.startMinute < block.endMinute &&
            block.startMinute < other.endMinute &&
            other.columnIndex < block.columnIndex + block.columnSpan &&
            block.columnIndex < other.columnIndex + other.columnSpan
        );
        expect(intersecting).toEqual([block]);
      }
    }
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  ["Quarterly budget review", 4, ["Quarterly", "budget", "review"]],
  ["Quarterly budget review", 2, ["Quarterly", "budget review"]],
  ["Quarterly budget review", 1, ["Quarterly budget review"]],
  ["季度预算评审", 4, null]
])("in a narrow column, %s on %d lines is %j", (title, lineCount, expected) => {
  expect(splitTitleLines(title, lineCount)).toEqual(expected);
});
