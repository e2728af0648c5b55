import assert from "node:assert/strict";
import { test } from "node:test";
import { getWorkLogDateRange } from "../src";

for (const [period, date, firstDate, lastDate] of [
  ["day", "2027-03-03", "2027-03-03", "2027-03-03"],
  ["week", "2027-03-01", "2027-03-01", "2027-03-07"],
  ["week", "2027-03-07", "2027-03-01", "2027-03-07"],
  ["week", "2027-01-01", "2026-12-28", "2027-01-03"],
  ["month", "2028-02-10", "2028-02-01", "2028-02-29"]
]) {
  test(`the ${period} of ${date} is ${firstDate} to ${lastDate}`, () => {
    assert.deepEqual(getWorkLogDateRange({ period, date }), {
      firstDate,
      lastDate
    });
  });
}
