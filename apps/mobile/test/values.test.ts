import { JsonStore } from "@chancery/client";
import { MemoryStorage } from "@chancery/test/support/memory_device";
import { parseNumber } from "../src/components/form/parse-number";
import { serverAddressSchema } from "../src/features/accounts/server-address";
import { createDateFormatters } from "../src/i18n/date-formatters";
import { createNumberFormatters } from "../src/i18n/number-formatters";
import {
  MAX_CACHED_RESPONSES,
  ResponseCache
} from "../src/session/response-cache";

test.each([
  [" ", null],
  ["12.", 12],
  ["-0.5", -0.5],
  ["1,5", 1.5],
  ["0,125", 0.125],
  ["1,000,000.01", 1000000.01],
  ["１２。５", 12.5],
  ["1e3", NaN],
  ["1.2.3", NaN]
])("parseNumber reads %j as %d", (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([
  [
    "HTTPS://office.example:8443/chancery/",
    "https://office.example:8443/chancery"
  ],
  ["office.example", "https://office.example"],
  ["user@office.example", undefined],
  ["office.example?next=1", undefined],
  ["https://", undefined]
])("the server address %j yields %j", (serverUrl, expected) => {
  expect(serverAddressSchema.safeParse({ serverUrl }).data?.serverUrl).toBe(
    expected
  );
});

test.each([
  [0, "0 B"],
  [1536, "1.5 KB"],
  [1_048_575, "1 MB"],
  [52_428_800, "50 MB"]
])("%d bytes are shown as %s", (byteCount, expected) => {
  expect(createNumberFormatters("en").formatFileSize(byteCount)).toBe(expected);
});

describe("on Friday 5 March 2027", () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 5, 12) }));
  afterEach(() => jest.useRealTimers());

  test.each([
    ["2027-03-05T00:05", "00:05", "00:05"],
    ["2027-03-04T23:59", "Yesterday", "昨天"],
    ["2027-03-01", "Mon", "周一"],
    ["2027-02-26", "26 Feb", "2月26日"],
    ["2026-12-31", "31 Dec 2026", "2026年12月31日"]
  ])("a list shows %s as %s", (value, english, chinese) => {
    expect(createDateFormatters("en").formatListTime(value)).toBe(english);
    expect(createDateFormatters("zh-CN").formatListTime(value)).toBe(chinese);
  });
});

test("the response cache evicts its oldest entry, also across a restart", () => {
  const store = new JsonStore(new MemoryStorage(), "");
  for (let index = 0; index <= MAX_CACHED_RESPONSES; index++) {
    new ResponseCache(store).writeResponse(String(index), index);
  }
  const cache = new ResponseCache(store);
  expect([cache.readResponse("0"), cache.readResponse("1")]).toEqual([
    undefined,
    1
  ]);
});

test("the response cache drops an entry that it cannot update", () => {
  const storage = new MemoryStorage();
  const cache = new ResponseCache(new JsonStore(storage, ""));
  cache.writeResponse("key", "old");
  jest.spyOn(storage, "set").mockImplementation(() => {
    throw new Error("Storage is full");
  });
  cache.writeResponse("key", "new");
  expect(cache.readResponse("key")).toBeUndefined();
});
