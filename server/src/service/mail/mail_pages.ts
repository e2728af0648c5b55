import {
  instantSchema,
  type Mail,
  type Page,
  type PageQuery
} from "@chancery/shared";
import { z } from "zod";
import type { Actor } from "../../context";
import { createPage, decodeCursor } from "../../db/pagination";
import type {
  CopyRange,
  CopySortKey,
  MailRow
} from "../../repository/mail/listings";

const cursorSchema = z.tuple([instantSchema, z.int()]);

export function convertToMail({ seq: _seq, ...row }: MailRow): Mail {
  return {
    ...row,
    attachments: row.attachments.map(file => ({ ...file, fileId: file.id }))
  };
}

export function getCopyRange(actor: Actor, query: PageQuery): CopyRange {
  return {
    userId: actor.id,
    before: decodeCursor(query.cursor, cursorSchema),
    limit: query.limit + 1
  };
}

/** `rows` were selected with `getCopyRange` for the same `query`. */
export function createCopyPage<Row extends CopySortKey, Item>(
  rows: Row[],
  query: PageQuery,
  convertRow: (row: Row) => Item
): Page<Item> {
  const page = createPage(rows, query.limit, row => [row.listedAt, row.seq]);
  return { ...page, items: page.items.map(convertRow) };
}
