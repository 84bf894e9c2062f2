/** A file service that keeps each path's text, source URI or URL in `contents`. */
export function createMemoryFiles() {
  const contents = new Map<string, string>();
  const listDescendants = (path) => [...contents.keys()].filter((other) => other.startsWith(`${path}/`));
  return {
    contents,
    importFile: jest.fn(async (sourceUri, path) => {
      contents.set(path, sourceUri);
      return 1000;
    }),
    getUri: async (path) => (contents.has(path) ? `file:///${path}` : null),
    readText: async (path) => contents.get(path) ?? null,
    writeText: async (path, text) => void contents.set(path, text),
    listDirectory: async (path) => [
      ...new Set(listDescendants(path).map((other) => other.slice(path.length + 1).split('/')[0])),
    ],
    remove: async (path) => [path, ...listDescendants(path)].forEach((other) => contents.delete(other)),
    download: jest.fn(async (url, path) => {
      contents.set(path, url);
      return { status: 200 };
    }),
    upload: jest.fn(),
  };
}
