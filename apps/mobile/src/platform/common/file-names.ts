import { lightFormat } from "date-fns/lightFormat";

/** Returns, for example, "screenshot-20270131-093000.png". */
export function createTimestampedName(
  prefix: string,
  extension: string
): string {
  return `${prefix}-${lightFormat(new Date(), "yyyyMMdd-HHmmss")}.${extension}`;
}

export function replaceExtension(name: string, extension: string): string {
  return `${name.replace(/\.[^.]*$/, "")}.${extension}`;
}
