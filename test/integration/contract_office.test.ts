import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import {
  computeUploadDigests,
  uploadToDrive
} from "@chancery/dev/server/drive_caller";
import { routes } from "@chancery/shared";
import { FakeServer } from "../fake/fake_server";
import {
  createFakeTarget,
  createRealTarget,
  startClient
} from "../support/contract_targets";
import { startSuiteServer } from "../support/suite_server";

const fakeServer = new FakeServer();
const realServer = await startSuiteServer();
const targets = [
  {
    ...createFakeTarget(fakeServer),
    storeBytes(bytes) {
      const { sha256, proof } = computeUploadDigests(bytes);
      fakeServer.context.uploadProofsBySha256.set(sha256, proof);
    }
  },
  {
    ...createRealTarget(realServer),
    storeBytes: bytes =>
      uploadToDrive(realServer.admin, { name: "original.bin" }, bytes)
  }
];

for (const target of targets) {
  /** `call` also checks each response against its route's schema. */
  async function signInUser(context, fields = {}) {
    const user = await target.createUser(fields);
    const { session } = await startClient(context, target, user);
    return {
      ...user,
      async call(name, input?) {
        const response = await session.api.call(name, input);
        return routes[name].response?.parse(response);
      }
    };
  }

  describe(`${target.name}: drive uploads`, () => {
    async function buildStoredUpload() {
      const bytes = randomBytes(32);
      await target.storeBytes(bytes);
      return {
        id: randomUUID(),
        name: "copy.bin",
        ...computeUploadDigests(bytes)
      };
    }

    test("unknown content gets an upload URL", async context => {
      const user = await signInUser(context);
      const { uploadUrl } = await user.call("initDriveUpload", {
        body: { name: "new.bin", ...computeUploadDigests(randomBytes(32)) }
      });
      assert.match(uploadUrl, /^\/drive\/uploads\//);
    });

    test("stored content becomes one item, however often the call is repeated", async context => {
      const user = await signInUser(context);
      const body = await buildStoredUpload();
      const { item } = await user.call("initDriveUpload", { body });
      const repeated = await user.call("initDriveUpload", { body });
      assert.equal(item.ownerId, user.id);
      assert.equal(repeated.item.id, item.id);
    });

    test("a stored hash with a wrong proof gets an upload URL", async context => {
      const user = await signInUser(context);
      const result = await user.call("initDriveUpload", {
        body: { ...(await buildStoredUpload()), proof: "0".repeat(64) }
      });
      assert.deepEqual(Object.keys(result), ["uploadUrl"]);
    });
  });

  describe(`${target.name}: mail`, () => {
    const buildMail = toId => ({
      id: randomUUID(),
      toIds: [toId],
      subject: "Budget",
      version: { writerId: randomUUID(), baseRevision: 0, revision: 1 }
    });

    async function listMailIds(user, folder) {
      const { items } = await user.call("listMail", { query: { folder } });
      return items.map(({ id }) => id);
    }

    test("a mail that is sent twice arrives once", async context => {
      const ann = await signInUser(context);
      const bo = await signInUser(context);
      const body = buildMail(bo.id);
      await ann.call("sendMail", { body });
      await ann.call("sendMail", { body });
      assert.deepEqual(await listMailIds(bo, "inbox"), [body.id]);
      assert.deepEqual(await bo.call("countUnreadMail"), { count: 1 });
    });

    test("a draft is hidden from its recipient", async context => {
      const ann = await signInUser(context);
      const bo = await signInUser(context);
      const { id, ...body } = buildMail(bo.id);
      await ann.call("saveMailDraft", { params: { id }, body });
      assert.deepEqual(await listMailIds(ann, "drafts"), [id]);
      await assert.rejects(bo.call("getMail", { params: { id } }), {
        status: 404
      });
    });

    test("a sent mail cannot be saved as a draft", async context => {
      const ann = await signInUser(context);
      const body = buildMail((await target.createUser()).id);
      await ann.call("sendMail", { body });
      await assert.rejects(
        ann.call("saveMailDraft", { params: { id: body.id }, body }),
        { status: 409, code: "mail_already_sent" }
      );
    });

    test("a recipient outside the directory is refused", async context => {
      const ann = await signInUser(context);
      await assert.rejects(
        ann.call("sendMail", { body: buildMail(randomUUID()) }),
        { status: 400, code: "unknown_user" }
      );
    });
  });

  describe(`${target.name}: work logs`, () => {
    const saveLog = (author, id, fields = {}) =>
      author.call("saveWorkLog", {
        params: { id },
        body: { period: "day", date: "2027-03-01", done: "Audit", ...fields }
      });

    test("a recipient gets the latest version of a log, once", async context => {
      const ann = await signInUser(context);
      const bo = await signInUser(context);
      const id = randomUUID();
      await saveLog(ann, id, { recipientIds: [bo.id] });
      await saveLog(ann, id, { recipientIds: [bo.id], done: "Edited" });
      const { items } = await bo.call("listWorkLogs", {
        query: { scope: "received" }
      });
      assert.deepEqual(
        items.map(log => log.done),
        ["Edited"]
      );
      assert.equal((await bo.call("getWorkLogOverview")).unreadCount, 1);
    });

    test("an outsider can neither read nor replace a log", async context => {
      const outsider = await signInUser(context);
      const id = randomUUID();
      await saveLog(await signInUser(context), id);
      await assert.rejects(outsider.call("getWorkLog", { params: { id } }), {
        status: 404
      });
      await assert.rejects(saveLog(outsider, id), { code: "id_conflict" });
    });
  });

  describe(`${target.name}: app handoff`, () => {
    async function registerApp(context) {
      const unit = await target.createUnit(randomUUID());
      const admin = await signInUser(context, { role: "admin" });
      const { id, secret } = await admin.call("registerApp", {
        body: {
          name: "Rooms",
          entryUrl: "https://rooms.example/",
          allowedUnitIds: [unit.id]
        }
      });
      const params = { id };
      return {
        member: await signInUser(context, { unitId: unit.id }),
        createHandoff: user => user.call("createAppHandoff", { params }),
        exchangeToken: token =>
          admin.call("exchangeHandoffToken", {
            params,
            body: { secret, token }
          })
      };
    }

    test("a token identifies its user once", async context => {
      const { member, createHandoff, exchangeToken } =
        await registerApp(context);
      const { token, url } = await createHandoff(member);
      assert.equal(url, `https://rooms.example/?chancery_token=${token}`);
      assert.equal((await exchangeToken(token)).id, member.id);
      await assert.rejects(exchangeToken(token), {
        code: "handoff_token_invalid"
      });
    });

    test("a token expires after 60 seconds", async context => {
      const { member, createHandoff, exchangeToken } =
        await registerApp(context);
      const { token } = await createHandoff(member);
      target.advanceTime(61_000);
      await assert.rejects(exchangeToken(token), {
        code: "handoff_token_invalid"
      });
    });

    test("a user outside the allowed units gets no token", async context => {
      const { createHandoff } = await registerApp(context);
      await assert.rejects(createHandoff(await signInUser(context)), {
        status: 404
      });
    });
  });
}
