import { createLibraryOutput, readPrivateFile } from "./support/native-device";
import { keepLocalCopy, pick } from "@react-native-documents/picker";
import { documentPicker } from "../../src/platform/native/document-picker";
import { privateFiles } from "../../src/platform/native/private-files";

jest.mock("@react-native-documents/picker", () => ({
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  types: { allFiles: "*/*" },
  pick: jest.fn(),
  keepLocalCopy: jest.fn()
}));

const unnamedDocument = {
  uri: "content://documents/1",
  name: null,
  type: null,
  size: null
};

function mockNextCopy(content: string) {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([
      { status: "success", localUri: createLibraryOutput("副本", content) }
    ]);
}

test("a picked document is moved into private storage", async () => {
  jest
    .mocked(pick)
    .mockResolvedValue([{ ...unnamedDocument, name: "通知.pdf" }]);
  mockNextCopy("bytes");
  const [file] = await documentPicker.pickDocuments();
  expect(file.name).toBe("通知.pdf");
  expect(readPrivateFile(file)).toBe("bytes");
});

test("a document without metadata gets a name, a type and its real size", async () => {
  jest.mocked(pick).mockResolvedValue([unnamedDocument]);
  mockNextCopy("bytes");
  expect(await documentPicker.pickDocuments()).toMatchObject([
    { name: "document", mime: "application/octet-stream", size: 5 }
  ]);
});

test("closing the picker is a cancellation", async () => {
  jest.mocked(pick).mockRejectedValue({ code: "OPERATION_CANCELED" });
  await expect(documentPicker.pickDocuments()).rejects.toMatchObject({
    reason: "cancelled"
  });
});

test("a failed copy leaves none of the selection in storage", async () => {
  jest.mocked(pick).mockResolvedValue([unnamedDocument, unnamedDocument]);
  mockNextCopy("first");
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([{ status: "error", copyError: "ENOSPC" }]);
  await expect(documentPicker.pickDocuments()).rejects.toMatchObject({
    reason: "unavailable"
  });
  expect(await privateFiles.listFiles()).toEqual([]);
});
