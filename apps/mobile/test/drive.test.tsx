import { randomUUID } from "node:crypto";
import {
  createDriveFlags,
  createFieldError,
  createForbiddenError,
  DRIVE_FLAGS
} from "@chancery/shared";
import { act, screen, waitFor } from "@testing-library/react-native";
import {
  fillField,
  openTab,
  pressButton,
  renderSignedInApp
} from "./support/render-app";

/** My files, holding one file on which the user has `fileFlags`. */
async function renderDrive(fileFlags = DRIVE_FLAGS) {
  const { server, user, platform } = await renderSignedInApp();
  const root = {
    id: randomUUID(),
    parentId: null,
    spaceType: "personal",
    ownerId: user.id,
    isFolder: true,
    updatedAt: "2027-03-01T09:00:00Z",
    permissions: createDriveFlags(DRIVE_FLAGS)
  };
  const file = {
    ...root,
    id: randomUUID(),
    parentId: root.id,
    name: "plan.pdf",
    isFolder: false,
    size: 100,
    permissions: createDriveFlags(fileFlags)
  };
  server.setRouteHandlers({
    listDriveSpaces: () => ({ items: [root] }),
    getDriveItem: () => root,
    listDriveChildren: () => ({ items: [file], nextCursor: null })
  });
  await openTab("Workbench");
  await pressButton("Drive");
  return { server, platform, file };
}

async function renameFile(name: string) {
  await pressButton("Actions for plan.pdf");
  await pressButton("Rename");
  await fillField("Name", name);
  await pressButton("Save");
}

test("the menu of a view-only file offers no download, forward or change", async () => {
  await renderDrive(["view"]);
  await pressButton("Actions for plan.pdf");
  await screen.findByText("Details and history");
  expect(
    screen.queryByText(/^(Download|Send to a chat|Share|Rename|Move|Delete)$/)
  ).toBeNull();
});

test("a rename keeps the extension if the new name has no known one", async () => {
  const { server, file } = await renderDrive();
  server.setRouteHandlers({
    updateDriveItem: ({ body }) => Object.assign(file, body)
  });
  await renameFile("Plan v1.2");
  expect(await screen.findByText("Plan v1.2.pdf")).toBeOnTheScreen();
});

test("a name that is taken is refused under the field until it is edited", async () => {
  const { server } = await renderDrive();
  server.setRouteHandlers({
    updateDriveItem: () =>
      Promise.reject(createFieldError("name", "drive_name_taken", 409))
  });
  await renameFile("other.pdf");
  await screen.findByText(/already has an item/);
  await fillField("Name", "third.pdf");
  await waitFor(() =>
    expect(screen.queryByText(/already has an item/)).toBeNull()
  );
});

test("a refused upload can be retried", async () => {
  const { server, platform, file } = await renderDrive();
  server.setRouteHandlers({
    initDriveUpload: jest
      .fn()
      .mockRejectedValueOnce(createForbiddenError("No upload flag"))
      .mockResolvedValue({ item: file, isInstant: true })
  });
  platform.documentPicker.pickDocuments.mockResolvedValue([
    platform.files.addFile("plan.pdf", "application/pdf")
  ]);
  await pressButton("Upload");
  await pressButton("Retry uploading plan.pdf");
  expect(await screen.findByText("Instant")).toBeOnTheScreen();
});

test.each([
  ["Keep", true],
  ["Discard", false]
])("cancelling an upload asks first: %s", async (answer, isKept) => {
  const { platform } = await renderDrive();
  const photo = platform.files.addFile("site.jpg", "image/jpeg");
  platform.documentPicker.pickDocuments.mockResolvedValue([photo]);
  await screen.findByText("plan.pdf");
  await act(() => platform.network.setOnline(false));
  await pressButton("Upload");
  await pressButton("Cancel uploading site.jpg");
  await pressButton(answer);
  await waitFor(() => expect(screen.queryByText(answer)).toBeNull());
  await waitFor(async () =>
    expect(await platform.files.hasFile(photo)).toBe(isKept)
  );
});

async function openFilePicker() {
  await pressButton("Back");
  await pressButton("Documents");
  await pressButton("New request");
  await pressButton(/^Document:/);
}

test("the file picker offers My files when nothing is shared", async () => {
  const { server } = await renderDrive();
  server.setRouteHandlers({
    listSharedDriveItems: () => ({ items: [], nextCursor: null })
  });
  await openFilePicker();
  await openTab("Shared with me");
  await pressButton("My files");
  expect(await screen.findByText("plan.pdf")).toBeOnTheScreen();
});

test("the file picker uploads into the open folder", async () => {
  const { server, platform, file } = await renderDrive();
  const initDriveUpload = jest
    .fn()
    .mockResolvedValue({ item: file, isInstant: true });
  server.setRouteHandlers({ initDriveUpload });
  platform.documentPicker.pickDocuments.mockResolvedValue([
    platform.files.addFile("notice.pdf", "application/pdf")
  ]);
  await openFilePicker();
  await pressButton("Upload");
  await waitFor(() => expect(initDriveUpload).toHaveBeenCalled());
  expect(initDriveUpload.mock.lastCall[0].body).toMatchObject({
    name: "notice.pdf",
    parentId: file.parentId
  });
});

test("an open preview that is refetched is not reported as another view", async () => {
  const { server, platform } = await renderDrive();
  const refreshFlags = [];
  server.setRouteHandlers({
    getDrivePreview: ({ query }) => {
      refreshFlags.push(query.isRefresh);
      return { pages: [{ width: 1, height: 1 }], canDownload: true };
    }
  });
  await pressButton(/^plan\.pdf/);
  await screen.findByText("Page 1 of 1");
  await act(() => platform.network.setOnline(false));
  await act(() => platform.network.setOnline(true));
  await waitFor(() => expect(refreshFlags.slice(0, 2)).toEqual([false, true]));
});
