const DEVANAGARI_DIGITS = '०१२३४५६७८९';

export function withLatinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

const PLAIN = /^-?(\d+(\.\d*)?|\.\d+)$/;
const GROUPED = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;

/** The number in a form field, or null. A comma must group digits, so `10,5` is never 105. */
export function typedNumber(text: string): number | null {
  const typed = withLatinDigits(text).trim();
  if (!PLAIN.test(typed) && !GROUPED.test(typed)) return null;
  const value = Number(typed.replaceAll(',', ''));
  return Number.isFinite(value) ? value : null;
}
