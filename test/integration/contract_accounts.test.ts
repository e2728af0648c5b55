import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { ApiClient } from "@chancery/client";
import { routes } from "@chancery/shared";
import {
  createFakeTarget,
  createRealTarget,
  startClient
} from "../support/contract_targets";
import { startSuiteServer } from "../support/suite_server";
import { waitUntil } from "../support/wait_until";

for (const target of [
  createFakeTarget(),
  createRealTarget(await startSuiteServer())
]) {
  const publicApi = new ApiClient(target.clientOptions, null);
  const signIn = (login, password) =>
    publicApi.call("signIn", { body: { login, password } });
  const startSession = async context =>
    (await startClient(context, target, await target.createUser())).session;

  describe(target.name, () => {
    test("sign-in accepts an e-mail address in any letter case", async () => {
      const user = await target.createUser();
      const response = await signIn(user.email.toUpperCase(), user.password);
      assert.equal(routes.signIn.response.parse(response).user.id, user.id);
    });

    test("the fifth failure locks the account", async () => {
      const user = await target.createUser();
      for (let attempt = 1; attempt < 5; attempt++) {
        await assert.rejects(signIn(user.workId, "wrong"), {
          status: 401,
          code: "invalid_credentials"
        });
      }
      await assert.rejects(signIn(user.workId, "wrong"), { status: 423 });
      await assert.rejects(signIn(user.workId, user.password), {
        code: "account_locked"
      });
    });

    test("a wrong code does not set a password", async () => {
      const { workId, password } = await target.createUser();
      await assert.rejects(
        publicApi.call("setPassword", {
          body: { login: workId, code: "wrong", password }
        }),
        { status: 400, code: "invalid_code" }
      );
    });

    test("a request without a token returns 401", () =>
      assert.rejects(publicApi.call("listUnits"), { status: 401 }));

    test("an admin route returns 403 to staff", async context => {
      const { api } = await startSession(context);
      await assert.rejects(api.call("createUnit", { body: {} }), {
        status: 403
      });
    });

    test("sign-out closes the session's socket", async context => {
      const { api, realtime } = await startSession(context);
      await waitUntil(() => realtime.isReady);
      await api.call("signOut");
      await waitUntil(() => !realtime.isReady);
    });

    test("a unit's member count includes its descendants", async context => {
      const { api } = await startSession(context);
      const finance = await target.createUnit("Finance");
      const budget = await target.createUnit("Budget", finance.id);
      await target.createUser({ unitId: budget.id });
      const { items } = await api.call("listUnits");
      assert.equal(items.find(unit => unit.id === finance.id).memberCount, 1);
    });

    test("a people search is paged in name order", async context => {
      const { api } = await startSession(context);
      for (const name of ["Quill Baker", "Quill Adams"]) {
        await target.createUser({ name });
      }
      const query = { q: "quill", limit: 1 };
      const firstPage = await api.call("listUsers", { query });
      const secondPage = await api.call("listUsers", {
        query: { ...query, cursor: firstPage.nextCursor }
      });
      assert.deepEqual(
        [
          firstPage.items[0].name,
          secondPage.items[0].name,
          secondPage.nextCursor
        ],
        ["Quill Adams", "Quill Baker", null]
      );
    });

    test("an added contact is listed", async context => {
      const { api } = await startSession(context);
      const { id } = await target.createUser();
      await api.call("addContact", { params: { id } });
      assert.deepEqual(
        (await api.call("listContacts")).items.map(user => user.id),
        [id]
      );
    });
  });
}
