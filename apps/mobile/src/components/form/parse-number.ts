const GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const PLAIN_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;

/**
 * Returns null for blank `text` and NaN for text that is not a number. A comma that does not
 * group thousands is the decimal separator, which is the only one on some locales' keypads.
 */
export function parseNumber(text: string): number | null {
  // NFKC converts the full-width digits and punctuation of a Chinese keyboard.
  const normalizedText = text.normalize("NFKC").replace("。", ".").trim();
  if (normalizedText === "") return null;
  const plainText = GROUPED_NUMBER.test(normalizedText)
    ? normalizedText.replace(/,/g, "")
    : normalizedText.replace(",", ".");
  return PLAIN_NUMBER.test(plainText) ? Number(plainText) : NaN;
}
