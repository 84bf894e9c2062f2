function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Ignores case, accents and the spaces around `searchText`. */
export function containsText(text: string, searchText: string): boolean {
  return normalizeText(text).includes(normalizeText(searchText.trim()));
}
