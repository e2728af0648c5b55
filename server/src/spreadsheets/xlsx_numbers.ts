/** A spreadsheet keeps 15 significant digits. */
const MIN_ROUNDED_NUMBER = 1e15;
const FORMAT_TOKEN = /"[^"]*"|\\.|./g;
const MASK_TOKEN = /^(?:[0#\-+() ]|".*"|\\.)$/;

function isDigitPlaceholder(token: string): boolean {
  return token === "0" || token === "#";
}

/** Applies a digit mask such as `0000` or `"GZ"000\-00`, so that an identifier reads as the sheet shows it. */
export function formatCellNumber(value: number, formatCode = ""): string {
  if (Math.abs(value) >= MIN_ROUNDED_NUMBER) return value.toExponential(5);

  // `_x` only adds space for alignment, and sections after the first are for negative numbers.
  const tokens = formatCode.replace(/_.|;.*/g, "").match(FORMAT_TOKEN) ?? [];
  const isMask =
    tokens.some(isDigitPlaceholder) &&
    tokens.every(token => MASK_TOKEN.test(token));
  if (!isMask || !Number.isInteger(value) || value < 0) return String(value);

  const digits = [...String(value)];
  const firstPlaceholderIndex = tokens.findIndex(isDigitPlaceholder);
  return tokens.reduceRight((text, token, index) => {
    if (!isDigitPlaceholder(token)) return token.replace(/^\\|"/g, "") + text;
    const takenDigits = digits
      .splice(index === firstPlaceholderIndex ? 0 : -1)
      .join("");
    const padding = token === "0" ? "0" : "";
    return (takenDigits || padding) + text;
  }, "");
}
