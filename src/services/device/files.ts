import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilePath, FileService } from '@/services/files';

// expo-file-system reports a download's HTTP status only in the text of its error.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

function splitPath(path: FilePath): [Directory, ...string[]] {
  const [root, ...names] = path.split('/');
  return [root === 'cache' ? Paths.cache : Paths.document, ...names];
}

function getFile(path: FilePath): File {
  return new File(...splitPath(path));
}

async function moveFile(source: File, path: FilePath): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

export const deviceFiles: FileService = {
  async importFile(sourceUri, path) {
    await moveFile(new File(sourceUri), path);
    return getFile(path).size;
  },

  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, text) {
    const partialFile = new File(Paths.cache, `${randomUUID()}.partial`);
    partialFile.write(text);
    await moveFile(partialFile, path);
  },

  async listDirectory(path) {
    const directory = new Directory(...splitPath(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async remove(path) {
    const entries = [getFile(path), new Directory(...splitPath(path))];
    entries.find((entry) => entry.exists)?.delete();
  },

  async download(url, path, { headers, onProgress, signal }) {
    // Android writes straight to the destination, where an interrupted download would look complete.
    const partialFile = new File(Paths.cache, `${randomUUID()}.partial`);
    try {
      await File.downloadFileAsync(url, partialFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
    } catch (error) {
      if (partialFile.exists) partialFile.delete();
      const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status) };
    }
    await moveFile(partialFile, path);
    return { status: 200 };
  },

  upload: (url, path, { fields, onProgress, ...options }) =>
    getFile(path).upload(url, {
      ...options,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),

  share: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
};
