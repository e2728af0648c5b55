const ERROR_NAME_PATTERN = /^[A-Za-z]{0,40}Error$/;
const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

function getStackFrames({ stack = "", message }: Error): string[] {
  // The stack begins with the message, whose own lines could look like frames.
  const messageLineCount = String(message).split("\n").length;
  return stack
    .split("\n")
    .slice(messageLineCount)
    .filter(line => STACK_FRAME_PATTERN.test(line));
}

/** Keeps only the type and stack frames of `error`, since its message, cause and fields may quote user content. */
export function redactError(error: unknown): Error {
  const isError = error instanceof Error;
  const name =
    isError && ERROR_NAME_PATTERN.test(error.name)
      ? error.name
      : "UnknownError";
  const frames = isError ? getStackFrames(error) : [];
  return Object.assign(new Error(name), {
    name,
    stack: [name, ...frames].join("\n")
  });
}
