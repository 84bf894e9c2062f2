const UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** `0 B`, `12.4 MB`, `3 GB`. */
export function formatByteSize(byteCount: number): string {
  const exponent = Math.min(Math.floor(Math.log10(Math.max(byteCount, 1)) / 3), UNITS.length - 1);
  return `${Number((byteCount / 1000 ** exponent).toPrecision(3))} ${UNITS[exponent]}`;
}
