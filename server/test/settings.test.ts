import assert from "node:assert/strict";
import { test } from "node:test";
import { generateRandomHex } from "@chancery/test/support/test_environment";
import { parseSettings } from "../src/settings";

const requiredVariables = {
  DATABASE_URL: "postgres://localhost/chancery",
  SECRET_KEY: generateRandomHex(32),
  DATA_DIR: "data",
  SMTP_URL: "smtp://localhost",
  MAIL_FROM: "chancery@example.org"
};

test("the server listens on loopback by default", () => {
  assert.equal(parseSettings(requiredVariables).HOST, "127.0.0.1");
});

test("one error names every missing variable", () => {
  assert.throws(
    () => parseSettings({}),
    /DATABASE_URL.*SECRET_KEY.*DATA_DIR.*SMTP_URL.*MAIL_FROM/s
  );
});

test("a short SECRET_KEY is refused", () => {
  assert.throws(
    () => parseSettings({ ...requiredVariables, SECRET_KEY: "abc" }),
    /SECRET_KEY: must be 64 hex digits/
  );
});

test("listening beyond loopback without TLS is refused", () => {
  assert.throws(
    () => parseSettings({ ...requiredVariables, HOST: "0.0.0.0" }),
    /not a loopback address/
  );
});

test("a named proxy permits listening beyond loopback", () => {
  assert.deepEqual(
    parseSettings({
      ...requiredVariables,
      HOST: "0.0.0.0",
      TRUST_PROXY: "192.0.2.1, 192.0.2.128/25"
    }).TRUST_PROXY,
    ["192.0.2.1", "192.0.2.128/25"]
  );
});

test("TRUST_PROXY must name addresses", () => {
  assert.throws(
    () => parseSettings({ ...requiredVariables, TRUST_PROXY: "true" }),
    /TRUST_PROXY/
  );
});
