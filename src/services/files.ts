import type { ComponentType } from 'react';

/**
 * Relative to a root, because iOS moves an app's directories on update.
 * The system may empty `cache` at any time, and never touches `document`.
 */
export type FilePath = `${'document' | 'cache'}/${string}`;

export type TransferOptions = {
  headers?: Record<string, string>;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

export type UploadOptions = TransferOptions & { mimeType: string; fields: Record<string, string> };

export type FileService = {
  /** Takes over the temporary file at `sourceUri`, and returns its size in bytes. */
  importFile(sourceUri: string, path: FilePath): Promise<number>;
  /** Returns a URI that image, video and 3D views can load, or null if the file does not exist. */
  getUri(path: FilePath): Promise<string | null>;
  /** Returns null if the file does not exist. */
  readText(path: FilePath): Promise<string | null>;
  /** The file keeps its old content until the new one is complete. */
  writeText(path: FilePath, text: string): Promise<void>;
  /** Returns the names in a directory; none if it does not exist. */
  listDirectory(path: FilePath): Promise<string[]>;
  /** Deletes a file or a directory, if it exists. */
  remove(path: FilePath): Promise<void>;
  /** Returns the HTTP status. The file appears only when it is complete. Rejects if no response arrives. */
  download(url: string, path: FilePath, options: TransferOptions): Promise<{ status: number }>;
  /** Posts the file as the multipart field `file`. Rejects if no response arrives. */
  upload(url: string, path: FilePath, options: UploadOptions): Promise<{ status: number; body: string }>;
  share(path: FilePath, mimeType: string): Promise<void>;
};

export type PdfViewProps = { uri: string; title: string; onError: () => void };

/** Fills its parent with a scrollable, zoomable document. */
export type PdfView = ComponentType<PdfViewProps>;
