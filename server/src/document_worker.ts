// The entry point of the child processes that parse and draw uploaded files.
import { convertDocument } from "./converter/convert_document";
import { DocumentError } from "./converter/document_error";
import { renderThumbnail } from "./converter/images";
import { openDocument, renderPage } from "./converter/render_page";
import type { TaskRequest, TaskResponse, WorkerTasks } from "./converter/tasks";

const tasks: WorkerTasks = {
  convertDocument,
  openDocument,
  renderPage,
  renderThumbnail,
  // A first preview waits for three workers to start, so what it does not need is loaded on first use.
  async measureAudioDurationMs(path) {
    const { measureAudioDurationMs } = await import("./converter/audio");
    return measureAudioDurationMs(path);
  },
  async readStaffFile(input) {
    const { readStaffFile } = await import("./spreadsheets/read_staff_file");
    return readStaffFile(input);
  },
  async writeXlsx(sheets) {
    const { writeXlsx } = await import("./spreadsheets/write_xlsx");
    return writeXlsx(sheets);
  }
};

async function runTask({ name, input }: TaskRequest): Promise<TaskResponse> {
  try {
    return { type: "result", result: await tasks[name](input as never) };
  } catch (error) {
    return error instanceof DocumentError
      ? { type: "document_error", reason: error.reason }
      : { type: "unexpected_error", error };
  }
}

process.on("message", (request: TaskRequest) => {
  void runTask(request).then(response => process.send?.(response));
});
// If the server dies, end this worker's own process group, which includes LibreOffice.
process.on("disconnect", () => process.kill(-process.pid, "SIGKILL"));
