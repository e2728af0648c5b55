import assert from "node:assert/strict";
import { testInServerTimeZones } from "@chancery/test/support/server_time_zones";
import fc from "fast-check";
import { convertToInstant, convertToLocal } from "../src/time_zones";

for (const [name, date, time, timeZone, expectedInstant] of [
  [
    "a skipped time moves forward",
    "2027-03-28",
    "02:30",
    "Europe/Paris",
    "2027-03-28T01:30Z"
  ],
  [
    "a repeated time is its first occurrence",
    "2027-10-31",
    "02:30",
    "Europe/Paris",
    "2027-10-31T00:30Z"
  ],
  [
    "a skipped midnight starts the day at 01:00",
    "2024-09-08",
    "00:00",
    "America/Santiago",
    "2024-09-08T04:00Z"
  ],
  [
    "a time that Auckland skips exists elsewhere",
    "2027-09-26",
    "02:30",
    "Asia/Kathmandu",
    "2027-09-25T20:45Z"
  ]
]) {
  testInServerTimeZones(name, () => {
    assert.deepEqual(
      convertToInstant(date, time, timeZone),
      new Date(expectedInstant)
    );
  });
}

testInServerTimeZones("an existing local time survives a round trip", () => {
  const timeZones = fc.constantFrom(
    "Australia/Lord_Howe",
    "America/St_Johns",
    "Pacific/Kiritimati",
    "Europe/Paris"
  );
  const instants = fc.date({
    min: new Date("2020-01-01"),
    max: new Date("2035-01-01"),
    noInvalidDate: true
  });
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      const { date, time } = convertToLocal(instant, timeZone);
      const result = convertToLocal(
        convertToInstant(date, time, timeZone),
        timeZone
      );
      assert.deepEqual([result.date, result.time], [date, time]);
    }),
    { seed: 1, numRuns: 500 }
  );
});
