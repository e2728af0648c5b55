import { splitIntoSegments } from "../src/features/chat/bubbles/text-segments";
import {
  findMentionQuery,
  completeMention,
  listMentionedIds
} from "../src/features/chat/composer/mentions";
import { buildTimelineRows } from "../src/features/chat/timeline/timeline-rows";

describe("splitIntoSegments", () => {
  it.each([
    ["See https://example.org/a?b=1.", ["https://example.org/a?b=1"]],
    ["(www.example.org)", ["https://www.example.org"]],
    ["https://example.org/Act_(2020)", ["https://example.org/Act_(2020)"]],
    ["请看https://example.org/a，谢谢", ["https://example.org/a"]],
    ["javascript:alert(1) report.pdf https://", []]
  ])("finds the links of %s", (body, expectedUrls) => {
    expect(splitIntoSegments(body, []).flatMap(({ url }) => url ?? [])).toEqual(
      expectedUrls
    );
  });

  it("prefers the longer of two overlapping names", () => {
    expect(splitIntoSegments("@Li Na hi", ["Li", "Li Na"])).toEqual([
      { type: "mention", text: "@Li Na" },
      { type: "plain", text: " hi" }
    ]);
  });

  it("loses no text when a mention is inside a link", () => {
    const body = "a https://example.org/@Li, @Li.";
    expect(
      splitIntoSegments(body, ["Li"])
        .map(({ text }) => text)
        .join("")
    ).toBe(body);
  });
});

describe("mentions", () => {
  const bo = { id: "bo", name: "Bo Chen" };

  it.each([
    ["@", ""],
    ["hi @b", "b"],
    ["请＠张", "张"],
    ["ann@example", undefined],
    ["@Bo Chen ", undefined]
  ])("reads the query of %j", (text, expectedQuery) => {
    expect(findMentionQuery(text, text.length)).toBe(expectedQuery);
  });

  it("inserts at the caret", () => {
    expect(completeMention({ text: "Ask @bplease" }, 6, bo)).toEqual({
      text: "Ask @Bo Chen please",
      mentionIds: ["bo"]
    });
  });

  it("drops a person whose name was deleted", () => {
    expect(
      listMentionedIds({ text: "Ask @Bo", mentionIds: ["bo"] }, [bo])
    ).toEqual([]);
  });
});

describe("buildTimelineRows", () => {
  const messages = [
    "2020-03-01T23:58",
    "2020-03-01T23:59",
    "2020-03-02T00:01"
  ].map((sentAt, index) => ({
    id: `message-${index}`,
    seq: index + 1,
    kind: "text",
    senderId: "bo",
    sentAt
  }));

  it("starts each local day with a date line", () => {
    const rows = buildTimelineRows(messages, {
      unreadDividerSeq: null,
      hasLeadingDate: true
    });
    expect(rows.map(({ type }) => type)).toEqual([
      "date",
      "bubble",
      "bubble",
      "date",
      "bubble"
    ]);
  });

  it("puts the unread divider above its message", () => {
    const rows = buildTimelineRows(messages.slice(0, 2), {
      unreadDividerSeq: 2,
      hasLeadingDate: false
    });
    expect(rows.map(({ type }) => type)).toEqual([
      "bubble",
      "unread",
      "bubble"
    ]);
  });
});
