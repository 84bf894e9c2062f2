const ARABIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

/** Parses a number as people type it: with `.`, `,` or `٫` as the decimal separator, in any digits. */
export function parseDecimal(text: string): number | null {
  const normalized = text
    .trim()
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_ZERO))
    .replace(/[۰-۹]/g, (digit) => String(digit.charCodeAt(0) - PERSIAN_ZERO))
    .replace(/[,٫]/, '.')
    .replace('−', '-');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(normalized)) return null;
  const value = Number(normalized);
  return Number.isFinite(value) ? value : null;
}

/** Formats a measurement to two decimals, or to three significant digits below 1. No grouping. */
export function formatNumber(value: number): string {
  return String(Number(Math.abs(value) < 1 ? value.toPrecision(3) : value.toFixed(2)));
}

/** Wraps `text` in Unicode isolates, so that `-3.5 °C` keeps its order inside an Arabic sentence. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
