import * as Keychain from "react-native-keychain";
import { createMMKV, deleteMMKV } from "react-native-mmkv";
import {
  openEncryptedStorage,
  tokenStorage
} from "../../src/platform/native/secure-storage";

const mockCredentials = new Map();

jest.mock("react-native-quick-crypto", () => jest.requireActual("node:crypto"));
jest.mock("react-native-mmkv", () => ({
  createMMKV: jest.fn(),
  deleteMMKV: jest.fn()
}));
jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(
    async ({ service }) => mockCredentials.get(service) ?? false
  ),
  setGenericPassword: jest.fn(async (_username, password, { service }) =>
    mockCredentials.set(service, { password })
  ),
  resetGenericPassword: async ({ service }) => mockCredentials.delete(service)
}));

const tokens = { accessToken: "access", refreshToken: "refresh" };

beforeEach(() => {
  mockCredentials.clear();
  jest.clearAllMocks();
});

test("every launch opens storage with the same 32-byte key", async () => {
  await openEncryptedStorage();
  await openEncryptedStorage();
  const [[firstOptions], [secondOptions]] = jest.mocked(createMMKV).mock.calls;
  expect(Buffer.byteLength(firstOptions.encryptionKey)).toBe(32);
  expect(secondOptions).toEqual(firstOptions);
});

test("a failed keychain read keeps the stored data", async () => {
  jest
    .mocked(Keychain.getGenericPassword)
    .mockRejectedValueOnce(new Error("locked"));
  await expect(openEncryptedStorage()).rejects.toThrow("locked");
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test("storage is not opened with a key that the keychain refused", async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);
  await expect(openEncryptedStorage()).rejects.toThrow("refused");
  expect(createMMKV).not.toHaveBeenCalled();
});

test("saved tokens are loaded", async () => {
  await tokenStorage.saveTokens(tokens);
  expect(await tokenStorage.loadTokens()).toEqual(tokens);
});

test("clearing the tokens keeps the storage key", async () => {
  await openEncryptedStorage();
  await tokenStorage.saveTokens(tokens);
  await tokenStorage.clearTokens();
  expect([...mockCredentials.keys()]).toEqual(["chancery.storage-key"]);
});
