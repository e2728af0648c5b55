import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { DocumentError } from "./document_error";
import {
  LIBREOFFICE_CPU_SECONDS,
  LIBREOFFICE_MEMORY_MEGABYTES
} from "./limits";

// Without BlockUntrustedRefererLinks, a linked picture is fetched from the network or the server's disk.
const PROFILE_SETTINGS = `<?xml version="1.0" encoding="UTF-8"?>
<oor:items xmlns:oor="http://openoffice.org/2001/registry">
  <item oor:path="/org.openoffice.Office.Common/Security/Scripting">
    <prop oor:name="BlockUntrustedRefererLinks" oor:op="fuse"><value>true</value></prop>
    <prop oor:name="DisableMacrosExecution" oor:op="fuse"><value>true</value></prop>
  </item>
</oor:items>`;

// Node cannot set resource limits, so a shell sets them. Paths are arguments, never part of the script.
const LIMITED_EXEC_SCRIPT = [
  "ulimit -c 0",
  `ulimit -d ${LIBREOFFICE_MEMORY_MEGABYTES * 1024}`,
  `ulimit -t ${LIBREOFFICE_CPU_SECONDS}`,
  'exec "$0" "$@"'
].join("; ");
/** The shell's exit codes for a command that cannot be run. */
const LAUNCH_FAILURE_EXIT_CODES = [126, 127];

export interface LibreOfficeInput {
  libreOfficePath: string;
  sourcePath: string;
  outputDirectory: string;
}

/** Returns the PDF's path, or null if LibreOffice could not open the file. */
export async function exportPdf(
  { libreOfficePath, sourcePath, outputDirectory }: LibreOfficeInput,
  { singlePageSheets }: { singlePageSheets: boolean }
): Promise<string | null> {
  const profileDirectory = join(outputDirectory, "profile");
  await mkdir(join(profileDirectory, "user"), { recursive: true });
  await writeFile(
    join(profileDirectory, "user/registrymodifications.xcu"),
    PROFILE_SETTINGS
  );
  const pdfDirectory = await mkdtemp(join(outputDirectory, "pdf-"));
  const filterOptions = {
    SinglePageSheets: { type: "boolean", value: String(singlePageSheets) }
  };

  const child = spawn(
    "/bin/sh",
    [
      ...["-c", LIMITED_EXEC_SCRIPT, libreOfficePath],
      `-env:UserInstallation=${pathToFileURL(profileDirectory).href}`,
      ...["--headless", "--norestore", "--nolockcheck"],
      ...[
        "--convert-to",
        `pdf:calc_pdf_Export:${JSON.stringify(filterOptions)}`
      ],
      ...["--outdir", pdfDirectory, sourcePath]
    ],
    {
      env: { ...process.env, HOME: outputDirectory, TMPDIR: outputDirectory },
      stdio: "ignore"
    }
  );
  const [exitCode] = (await once(child, "exit")) as [number | null];
  if (exitCode !== null && LAUNCH_FAILURE_EXIT_CODES.includes(exitCode)) {
    throw new Error(`LibreOffice could not be started: exitCode=${exitCode}`);
  }
  // Exceeding a resource limit ends it with a signal. A file that it cannot open gives 0 or 1, by version.
  if (exitCode === null || exitCode > 1) throw new DocumentError("too_large");
  const [pdfName] = await readdir(pdfDirectory);
  return pdfName ? join(pdfDirectory, pdfName) : null;
}
