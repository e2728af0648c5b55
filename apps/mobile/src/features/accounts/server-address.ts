import { createLineSchema } from "@chancery/shared";
import { z } from "zod";

const MAX_ADDRESS_LENGTH = 500;
const SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const HTTPS_SCHEME = /^https:\/\//i;
/** A host name or IP address, an optional port and an optional path prefix. */
const HOST_AND_PATH =
  /^([a-z\d]([a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(:\d{1,5})?(\/[\w.~%-]+)*$/i;

/** Accepts an address with or without `https://`, and yields a URL without a trailing slash. */
export const serverAddressSchema = z.object({
  serverUrl: createLineSchema(MAX_ADDRESS_LENGTH)
    .min(1)
    .transform(address => address.replace(HTTPS_SCHEME, "").replace(/\/+$/, ""))
    .refine(address => !SCHEME.test(address), "server_address_not_https")
    .refine(address => HOST_AND_PATH.test(address), "server_address_invalid")
    .transform(address => `https://${address}`)
});
