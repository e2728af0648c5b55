import type { LocalFile } from "@chancery/client";
import {
  ApiError,
  buildRouteUrl,
  routes,
  type StaffImportResult
} from "@chancery/shared";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { QueryState } from "../../components/ui";
import { useInvalidateTopic, useSession } from "../../hooks";

interface StaffImport {
  preview: QueryState<StaffImportResult>;
  /** The admin's choice, or else the server's guess. Undefined for xlsx. */
  encoding: string | undefined;
  setEncoding: (encoding: string) => void;
  applyImport: () => Promise<StaffImportResult>;
}

/** A wrong guess can make the header unreadable, so that refusal names the guess too. */
function getRefusedEncoding(error: unknown): string | undefined {
  return error instanceof ApiError
    ? error.details.params?.encoding?.toString()
    : undefined;
}

export function useStaffImport(file: LocalFile): StaffImport {
  const { api } = useSession();
  const invalidateTopic = useInvalidateTopic();
  const [encoding, setEncoding] = useState<string>();

  function uploadFile(dryRun: boolean): Promise<StaffImportResult> {
    return api.uploadFile(
      "POST",
      buildRouteUrl(routes.importStaff, { query: { dryRun, encoding } }),
      file
    );
  }

  const preview = useQuery({
    queryKey: ["staffImportPreview", file.id, encoding],
    queryFn: () => uploadFile(true),
    staleTime: Infinity,
    gcTime: 0,
    retry: false
  });

  async function applyImport(): Promise<StaffImportResult> {
    const result = await uploadFile(false);
    void invalidateTopic("admin");
    void invalidateTopic("directory");
    // Someone else's change since the preview has made a row invalid.
    if (!result.isApplied) await preview.refetch();
    return result;
  }

  return {
    preview,
    encoding:
      encoding ?? preview.data?.encoding ?? getRefusedEncoding(preview.error),
    setEncoding,
    applyImport
  };
}
