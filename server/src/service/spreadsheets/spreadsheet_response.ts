import { getMimeType } from "@chancery/shared";
import { createBufferResponse, type BinaryResponse } from "../../binary_body";
import type { ServerContext } from "../../context";
import type { SpreadsheetSheet } from "../../spreadsheets/write_xlsx";

/** An xlsx download, written in a worker process. A string is always a text cell, never a formula. */
export async function createSpreadsheetResponse(
  { converter }: ServerContext,
  baseName: string,
  sheets: SpreadsheetSheet[]
): Promise<BinaryResponse> {
  const fileName = `${baseName}.xlsx`;
  const bytes = await converter.spreadsheetPool.runWithWorker(worker =>
    worker.runTask("writeXlsx", sheets)
  );
  return createBufferResponse(bytes, getMimeType(fileName), fileName);
}
