// Drives the server as an outside program does: by raw paths, without the route table or its schemas.
import assert from "node:assert/strict";
import { generateRandomHex } from "./test_environment";
import { generateIdentity, type TestServer } from "./test_server";
import { openTestSocket } from "./test_socket";

function createRawClient(serverUrl: string, accessToken?: string) {
  function sendRequest(method: string, path: string, body?: unknown) {
    const isBinary = Buffer.isBuffer(body);
    const contentType = `application/${isBinary ? "octet-stream" : "json"}`;
    return fetch(new URL(path, serverUrl), {
      method,
      headers: {
        ...(body !== undefined && { "Content-Type": contentType }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` })
      },
      body: isBinary ? body : JSON.stringify(body)
    });
  }

  /** Asserts that the request succeeds. */
  async function requestJson(method: string, path: string, body?: unknown) {
    const response = await sendRequest(method, path, body);
    const text = await response.text();
    assert.ok(
      response.ok,
      `${method} ${path} answered ${response.status}: ${text}`
    );
    return text && JSON.parse(text);
  }

  return { sendRequest, requestJson };
}

export async function createRawOffice({
  url,
  mailer,
  admin: rootAdmin
}: TestServer) {
  const anonymous = createRawClient(url);

  async function signIn(login: string, password: string) {
    const { accessToken, user } = await anonymous.requestJson(
      "POST",
      "/auth/login",
      { login, password }
    );
    return {
      ...user,
      ...createRawClient(url, accessToken),
      password,
      openSocket: () => openTestSocket(url, accessToken)
    };
  }

  const admin = await signIn(rootAdmin.workId, rootAdmin.password);

  async function createUser(fields = {}) {
    const { workId: login, email } = await admin.requestJson(
      "POST",
      "/admin/users",
      { ...generateIdentity(), unitId: admin.unitId, ...fields }
    );
    const code = await mailer.takeCode(email);
    const password = generateRandomHex();
    await anonymous.requestJson("POST", "/auth/password", {
      login,
      code,
      password
    });
    return signIn(login, password);
  }

  return { anonymous, admin, createUser };
}

/** Each expected value is a literal, or `String` or `Number` for any value of that type. Other fields are ignored. */
export function assertFields(record: object, expectedFields: object) {
  for (const [name, expected] of Object.entries(expectedFields)) {
    const isType = expected === String || expected === Number;
    assert.deepEqual(
      { [name]: isType ? record[name]?.constructor : record[name] },
      { [name]: expected }
    );
  }
}
