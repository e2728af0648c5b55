import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addSubjectPrefix, getReplyRecipients, mailFieldsSchema } from "../src";

const PEOPLE = ["ann", "bo", "cy", "di"];
const MAIL = { fromId: "ann", toIds: ["bo", "cy"], ccIds: ["di"] };

test("a reply goes to the author only", () => {
  assert.deepEqual(getReplyRecipients(MAIL, "bo", "author"), {
    toIds: ["ann"],
    ccIds: []
  });
});

test("a reply to one's own mail goes to its To recipients", () => {
  assert.deepEqual(getReplyRecipients(MAIL, "ann", "author").toIds, [
    "bo",
    "cy"
  ]);
});

test("a reply to a mail to oneself goes to oneself", () => {
  const mail = { fromId: "ann", toIds: ["ann"], ccIds: [] };
  assert.deepEqual(getReplyRecipients(mail, "ann", "all").toIds, ["ann"]);
});

test("a reply to all names every other participant exactly once", () => {
  const mailArbitrary = fc.record({
    fromId: fc.constantFrom(...PEOPLE),
    toIds: fc.subarray(PEOPLE, { minLength: 1 }),
    ccIds: fc.subarray(PEOPLE)
  });
  const listOthers = ids => [...ids].filter(id => id !== "ann").sort();
  fc.assert(
    fc.property(mailArbitrary, mail => {
      const { toIds, ccIds } = getReplyRecipients(mail, "ann", "all");
      assert.deepEqual(
        listOthers([...toIds, ...ccIds]),
        listOthers(new Set([mail.fromId, ...mail.toIds, ...mail.ccIds]))
      );
    }),
    { seed: 11 }
  );
});

test("a subject prefix is not repeated", () => {
  assert.deepEqual(
    ["Plan", "RE: Plan", "回复：计划"].map(text =>
      addSubjectPrefix("Re", text)
    ),
    ["Re: Plan", "RE: Plan", "回复：计划"]
  );
});

test("the longest subject stays valid with a prefix", () => {
  const subject = addSubjectPrefix("Fwd", "𠮷".repeat(250));
  assert.ok(mailFieldsSchema.shape.subject.safeParse(subject).success);
});
