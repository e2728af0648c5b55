import { createInterface } from "node:readline/promises";
import { text } from "node:stream/consumers";

async function promptWithoutEcho(prompt: string): Promise<string> {
  // In terminal mode readline does the echoing, and without an output stream it echoes nothing.
  const terminal = createInterface({ input: process.stdin, terminal: true });
  process.stderr.write(prompt);
  try {
    return await terminal.question("");
  } finally {
    terminal.close();
    process.stderr.write("\n");
  }
}

/** Prompts on a terminal, and otherwise reads standard input to its end. */
export async function readPassword(): Promise<string> {
  if (!process.stdin.isTTY) {
    return (await text(process.stdin)).replace(/\r?\n$/, "");
  }
  const password = await promptWithoutEcho("Password: ");
  if (password !== (await promptWithoutEcho("Repeat the password: "))) {
    throw new Error("The two passwords differ.");
  }
  return password;
}
