import type { FormFile } from "@chancery/client";
import { useEffect, useRef } from "react";
import { useSession } from "../../../hooks";
import { useFileChooser, type FileChooserOptions } from "../use-file-chooser";

export interface FileListOptions extends FileChooserOptions {
  files: FormFile[];
  maxCount: number;
  onChange: (files: FormFile[]) => void;
}

interface FileList {
  isFull: boolean;
  addFiles: () => Promise<void>;
  removeFile: (file: FormFile) => void;
}

export function useFileList({
  files,
  maxCount,
  onChange,
  ...chooserOptions
}: FileListOptions): FileList {
  const { uploads } = useSession();
  const chooseFiles = useFileChooser(chooserOptions);
  // Importing large files takes seconds, during which the list can change.
  const filesRef = useRef(files);
  useEffect(() => {
    filesRef.current = files;
  });

  return {
    isFull: files.length >= maxCount,
    addFiles: async () => {
      const addedFiles = await chooseFiles(maxCount - files.length);
      if (addedFiles.length > 0) onChange([...filesRef.current, ...addedFiles]);
    },
    // The local copy stays, because a saved draft may still refer to it.
    removeFile: ({ id }) => {
      uploads.cancelUpload(id);
      onChange(files.filter(file => file.id !== id));
    }
  };
}
