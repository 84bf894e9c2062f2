import type { FilePath, FileService } from '@/services/files';

const objectUrls = new Map<FilePath, string>();

const openCache = () => caches.open('stand-in-files');
const getCacheKey = (path: string) => `/${encodeURIComponent(path)}`;
const getFileName = (path: FilePath) => path.slice(path.lastIndexOf('/') + 1);

async function readBlob(path: FilePath): Promise<Blob | undefined> {
  return (await (await openCache()).match(getCacheKey(path)))?.blob();
}

async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
  await (await openCache()).put(getCacheKey(path), new Response(blob));
  objectUrls.delete(path);
}

async function listPaths(): Promise<FilePath[]> {
  const requests = await (await openCache()).keys();
  return requests.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)) as FilePath);
}

/** Keeps files in the browser's Cache Storage, where they survive a reload. Sharing saves the file. */
export const standInFiles: FileService = {
  async importFile(sourceUri, path) {
    const blob = await (await fetch(sourceUri)).blob();
    await writeBlob(path, blob);
    return blob.size;
  },

  async getUri(path) {
    const blob = await readBlob(path);
    if (!blob) return null;
    const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, objectUrl);
    return objectUrl;
  },

  readText: async (path) => (await readBlob(path))?.text() ?? null,

  writeText: (path, text) => writeBlob(path, new Blob([text])),

  async listDirectory(path) {
    const descendants = (await listPaths()).filter((other) => other.startsWith(`${path}/`));
    return [...new Set(descendants.flatMap((other) => other.slice(path.length + 1).split('/', 1)))];
  },

  async remove(path) {
    for (const other of await listPaths()) {
      if (other === path || other.startsWith(`${path}/`))
        await (await openCache()).delete(getCacheKey(other));
    }
  },

  async download(url, path, { headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (response.ok) await writeBlob(path, await response.blob());
    onProgress?.(1);
    return { status: response.status };
  },

  async upload(url, path, { headers = {}, fields, mimeType, signal, onProgress }) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append('file', new File([(await readBlob(path)) ?? ''], getFileName(path), { type: mimeType }));
    // Only XMLHttpRequest reports the progress of an upload.
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    signal?.addEventListener('abort', () => request.abort());
    return new Promise((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`POST ${url} received no response.`));
      request.send(body);
    });
  },

  async share(path) {
    const link = document.createElement('a');
    link.href = (await this.getUri(path)) ?? '';
    link.download = getFileName(path);
    link.click();
  },
};
