export type Page<Item> = { results: Item[]; next: string | null };

export function getNextCursor(page: Page<unknown>): string | undefined {
  return (page.next && new URL(page.next).searchParams.get('cursor')) || undefined;
}

/** Loads every page of a list that is short by nature, such as an organization's people. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string; page_size: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, page_size: 500 });
    items.push(...page.results);
    cursor = getNextCursor(page);
  } while (cursor);
  return items;
}
