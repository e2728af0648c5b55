import type { KeyValueStorage, Tokens, TokenStorage } from "@chancery/client";
import * as Keychain from "react-native-keychain";
import { createMMKV, deleteMMKV } from "react-native-mmkv";
import { randomBytes } from "react-native-quick-crypto";

const STORAGE_ID = "chancery";
const STORAGE_KEY_SERVICE = "chancery.storage-key";
const TOKENS_SERVICE = "chancery.tokens";
/** 32 characters in base64, the longest key that MMKV accepts. */
const STORAGE_KEY_BYTES = 24;

async function readSecret(service: string): Promise<string | null> {
  const credentials = await Keychain.getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeSecret(service: string, secret: string): Promise<void> {
  const result = await Keychain.setGenericPassword(service, secret, {
    service,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
  });
  if (!result) throw new Error(`Keychain refused a write: service=${service}`);
}

async function createStorageKey(): Promise<string> {
  // Whatever was written under a lost key is unreadable.
  deleteMMKV(STORAGE_ID);
  const key = randomBytes(STORAGE_KEY_BYTES).toString("base64");
  await writeSecret(STORAGE_KEY_SERVICE, key);
  return key;
}

/** Rejects if the keychain fails, because replacing the key would destroy unsent items. */
export async function openEncryptedStorage(): Promise<KeyValueStorage> {
  const encryptionKey =
    (await readSecret(STORAGE_KEY_SERVICE)) || (await createStorageKey());
  return createMMKV({
    id: STORAGE_ID,
    encryptionKey,
    encryptionType: "AES-256"
  });
}

export const tokenStorage: TokenStorage = {
  async loadTokens() {
    const json = await readSecret(TOKENS_SERVICE);
    return json ? (JSON.parse(json) as Tokens) : null;
  },
  saveTokens: tokens => writeSecret(TOKENS_SERVICE, JSON.stringify(tokens)),
  async clearTokens() {
    await Keychain.resetGenericPassword({ service: TOKENS_SERVICE });
  }
};
