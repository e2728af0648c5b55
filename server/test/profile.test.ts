import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { generatePicture } from "@chancery/dev/sample/documents/picture";
import { MAX_AVATAR_BYTES, MAX_LOGIN_FAILURES } from "@chancery/shared";
import { startSuiteServer } from "@chancery/test/support/suite_server";
import { uploadTestFile } from "@chancery/test/support/test_files";

const server = await startSuiteServer();
const colleague = await server.createUser();
const picture = await generatePicture({ width: 80, height: 60 });

function setAvatar(user, { url }) {
  return user.call("setAvatar", { body: { avatarUrl: url } });
}

function uploadPhoto(user, bytes = picture) {
  return uploadTestFile(user, "photo.jpg", bytes);
}

async function createUserWithAvatar() {
  const user = await server.createUser();
  const photo = await uploadPhoto(user);
  await setAvatar(user, photo);
  return { user, photo };
}

async function getAvatarUrl({ id }) {
  return (await colleague.call("getUser", { params: { id } })).avatarUrl;
}

async function getDownloadStatus({ url }) {
  const response = await fetch(server.url + url, {
    headers: { Authorization: `Bearer ${colleague.getAccessToken()}` }
  });
  await response.arrayBuffer();
  return response.status;
}

function checkPassword(user, currentPassword) {
  return user.call("checkPassword", { body: { currentPassword } });
}

test("the directory lists an avatar", async () => {
  const { user, photo } = await createUserWithAvatar();
  assert.equal(await getAvatarUrl(user), photo.url);
});

test("a new avatar is announced to colleagues", async () => {
  const socket = await colleague.openSocket();
  const { user, photo } = await createUserWithAvatar();
  assert.deepEqual(await socket.takeFrame("user.update"), {
    id: user.id,
    avatarUrl: photo.url
  });
});

test("any colleague may download an avatar", async () => {
  const { photo } = await createUserWithAvatar();
  assert.equal(await getDownloadStatus(photo), 200);
});

test("a replaced avatar returns 404", async () => {
  const { user, photo } = await createUserWithAvatar();
  await setAvatar(user, await uploadPhoto(user));
  assert.equal(await getDownloadStatus(photo), 404);
});

test("a removed avatar is neither listed nor served", async () => {
  const { user, photo } = await createUserWithAvatar();
  await user.call("removeAvatar");
  assert.equal(await getAvatarUrl(user), null);
  assert.equal(await getDownloadStatus(photo), 404);
});

test("a repeated request keeps the avatar", async () => {
  const { user, photo } = await createUserWithAvatar();
  await setAvatar(user, photo);
  assert.equal(await getDownloadStatus(photo), 200);
});

test("concurrent changes keep one avatar", async () => {
  const user = await server.createUser();
  const photos = await Promise.all([uploadPhoto(user), uploadPhoto(user)]);
  await Promise.all(photos.map(photo => setAvatar(user, photo)));
  const statuses = await Promise.all(photos.map(getDownloadStatus));
  assert.deepEqual(statuses.sort(), [200, 404]);
});

test("another user's private upload is refused", async () => {
  const photo = await uploadPhoto(colleague);
  await assert.rejects(setAvatar(await server.createUser(), photo), {
    status: 404
  });
});

for (const name of ["photo.jpg", "photo.svg"]) {
  test(`an SVG named ${name} is refused`, async () => {
    const file = await uploadTestFile(colleague, name, Buffer.from("<svg/>"));
    await assert.rejects(setAvatar(colleague, file), {
      code: "avatar_unreadable"
    });
  });
}

test("a picture above the size limit is refused", async () => {
  const bytes = Buffer.concat([picture], MAX_AVATAR_BYTES + 1);
  const photo = await uploadPhoto(colleague, bytes);
  await assert.rejects(setAvatar(colleague, photo), { status: 413 });
});

test("a password check accepts the caller's password", async () => {
  await assert.doesNotReject(checkPassword(colleague, colleague.password));
});

test("a failed password check returns 400, since 401 would end the session", async () => {
  await assert.rejects(checkPassword(await server.createUser(), randomUUID()), {
    status: 400,
    code: "wrong_password"
  });
});

test("five failed password checks lock the account, for sign-in too", async () => {
  const user = await server.createUser();
  for (let count = 0; count < MAX_LOGIN_FAILURES; count++) {
    await assert.rejects(checkPassword(user, randomUUID()));
  }
  const body = { login: user.workId, password: user.password };
  await assert.rejects(checkPassword(user, user.password), { status: 423 });
  await assert.rejects(user.call("signIn", { body }), { status: 423 });
});
