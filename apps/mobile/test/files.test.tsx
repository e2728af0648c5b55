import { JsonStore } from "@chancery/client";
import { ApiError } from "@chancery/shared";
import { FakeServer } from "@chancery/test/fake/fake_server";
import { act, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { AttachmentsInput } from "../src/features/files";
import { FileCacheMaintenance } from "../src/features/files/FileCacheMaintenance";
import { buildAttachmentPreviewParams } from "../src/features/files/preview/preview-source";
import { MAX_CACHE_BYTES, pruneFiles } from "../src/features/files/prune-files";
import { FilePreviewScreen } from "../src/features/files/screens/FilePreviewScreen";
import { DeviceError } from "../src/platform";
import { createMemoryPlatform } from "./support/memory-platform";
import { pressButton } from "./support/render-app";
import { renderScreen } from "./support/render-screen";

describe("the attachments input", () => {
  function Attachments() {
    const [files, setFiles] = useState([]);
    return (
      <AttachmentsInput
        files={files}
        maxCount={2}
        maxBytes={100}
        onChange={setFiles}
      />
    );
  }

  async function renderInput() {
    const { platform } = await renderScreen(Attachments);
    const uploadFile = jest
      .spyOn(platform.files, "uploadFile")
      .mockResolvedValue({ status: 200, text: "{}" });
    return { platform, uploadFile };
  }

  async function pickFiles(platform, sizesByName = { "a.pdf": 50 }) {
    platform.documentPicker.pickDocuments.mockResolvedValue(
      Object.entries(sizesByName).map(([name, size]) =>
        platform.files.addFile(name, "application/pdf", "x".repeat(size))
      )
    );
    await pressButton("Attach a file");
    await pressButton("Choose a file");
  }

  test("refuses a file that is too large before uploading, and keeps the others", async () => {
    const { platform, uploadFile } = await renderInput();
    await pickFiles(platform, { "a.pdf": 100, "large.pdf": 101 });
    await screen.findByText(/Not added: large.pdf/);
    await screen.findByText("100 B");
    expect(uploadFile.mock.calls.map(([{ file }]) => file.name)).toEqual([
      "a.pdf"
    ]);
  });

  test("says how many files exceeded the count", async () => {
    const { platform } = await renderInput();
    await pickFiles(platform, { "a.pdf": 1, "b.pdf": 1, "c.pdf": 1 });
    await screen.findByText(/one file was not added/);
    expect(screen.queryByText("c.pdf")).toBeNull();
  });

  test("keeps a failed upload for a retry", async () => {
    const { platform, uploadFile } = await renderInput();
    uploadFile.mockRejectedValueOnce(new Error("Connection reset"));
    await pickFiles(platform);
    await pressButton("Retry uploading a.pdf");
    await screen.findByText("50 B");
    expect(uploadFile).toHaveBeenCalledTimes(2);
  });

  test("aborts a cancelled upload", async () => {
    const { platform, uploadFile } = await renderInput();
    uploadFile.mockReturnValue(new Promise(() => {}));
    await pickFiles(platform);
    await waitFor(() => expect(uploadFile).toHaveBeenCalled());
    await pressButton("Cancel uploading a.pdf");
    expect(uploadFile.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test("uploads a file picked offline once the network returns", async () => {
    const { platform, uploadFile } = await renderInput();
    act(() => platform.network.setOnline(false));
    await pickFiles(platform);
    await screen.findByText("Uploads when you are back online");
    act(() => platform.network.setOnline(true));
    await screen.findByText("50 B");
    expect(uploadFile).toHaveBeenCalledTimes(1);
  });

  test("links a denied camera to the settings", async () => {
    const { platform } = await renderInput();
    platform.mediaPicker.takePhoto.mockRejectedValue(
      new DeviceError("camera", "denied")
    );
    await pressButton("Attach a file");
    await pressButton("Take a photo");
    await pressButton("Open settings");
    expect(platform.links.openSettings).toHaveBeenCalled();
  });
});

describe("the previewer", () => {
  const id = "6f1d0c1e-3b0a-4c52-9d57-0a4f7f0c2b11";
  const params = buildAttachmentPreviewParams({
    id,
    url: `/attachments/${id}`,
    name: "a.pdf",
    size: 50,
    mime: "application/pdf"
  });
  const preview = {
    pages: [{ width: 1, height: 1 }],
    isSimplified: false,
    canDownload: true
  };

  function renderPreview(getAttachmentPreview) {
    const server = new FakeServer();
    server.setRouteHandlers({ getAttachmentPreview });
    return renderScreen(
      () => (
        <>
          <FilePreviewScreen route={{ params }} />
          <FileCacheMaintenance />
        </>
      ),
      server
    );
  }

  function throwApiError(status, code) {
    throw new ApiError(status, code, code);
  }

  test("hides Download without the permission", async () => {
    await renderPreview(() => ({ ...preview, canDownload: false }));
    await screen.findByText("View only");
    expect(screen.queryByRole("button", { name: "Download" })).toBeNull();
  });

  test("gives the reason why there is no preview", async () => {
    await renderPreview(() => throwApiError(409, "preview_locked"));
    expect(
      await screen.findByText(/protected by a password/)
    ).toBeOnTheScreen();
  });

  test("polls while the server converts", async () => {
    let requestCount = 0;
    await renderPreview(() =>
      ++requestCount > 2 ? preview : throwApiError(503, "preview_pending")
    );
    expect(await screen.findByText("Page 1 of 1")).toBeOnTheScreen();
  });

  test("removes the pages of a file that is recalled while open", async () => {
    const getPreview = jest.fn(() => preview);
    const { session } = await renderPreview(getPreview);
    await screen.findByText("Page 1 of 1");
    getPreview.mockImplementation(() => throwApiError(404, "not_found"));
    await act(() => session.fileCache.evictAttachment(params.file));
    await screen.findByText(/no longer exists/);
    expect(screen.queryByText("Page 1 of 1")).toBeNull();
  });
});

describe("pruning the cache", () => {
  const draftFileId = "0b9e6a54-7c1f-4f0e-8a3d-52c1d7e4a9f0";

  function createFullCache() {
    const storedFiles = [draftFileId, "older", "newer"].map(
      (id, modifiedAt) => ({ id, modifiedAt, size: MAX_CACHE_BYTES })
    );
    const unsentStore = new JsonStore(
      createMemoryPlatform().storage,
      "unsent/"
    );
    unsentStore.writeValue("draft", {
      items: [{ receipt: { id: draftFileId } }]
    });
    return {
      files: { listFiles: async () => storedFiles, deleteFile: jest.fn() },
      unsentStore
    };
  }

  test("deletes the oldest files but none of a draft", async () => {
    const { files, unsentStore } = createFullCache();
    await pruneFiles(files, unsentStore);
    expect(files.deleteFile.mock.calls.map(([file]) => file.id)).toEqual([
      "older"
    ]);
  });

  test("deletes nothing once the session has ended", async () => {
    const { files, unsentStore } = createFullCache();
    unsentStore.close();
    await pruneFiles(files, unsentStore);
    expect(files.deleteFile).not.toHaveBeenCalled();
  });
});
