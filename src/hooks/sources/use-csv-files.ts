import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schemas } from '@/lib/api/types';
import { pickDocument, type PickedDocument } from '@/lib/files/documents';
import { uploadFile } from '@/lib/files/transfers';

type Report = Schemas['CsvImportReport'];

export type CsvTarget = { resource: 'tags' | 'devices'; sourceId?: string };

// Android and Windows label a CSV file in all of these ways.
const CSV_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];

function uploadCsv({ resource, sourceId }: CsvTarget, file: PickedDocument, isPreview: boolean) {
  const fields = { is_preview: String(isPreview), ...(sourceId && { source_id: sourceId }) };
  return uploadFile<Report>(`/${resource}/import`, file, fields);
}

export function usePickCsv(): UseMutationResult<PickedDocument | null, Error, void> {
  return useMutation({ mutationFn: () => pickDocument(CSV_MIME_TYPES) });
}

export function usePreviewCsv(target: CsvTarget): UseMutationResult<Report, Error, PickedDocument> {
  return useMutation({ mutationFn: (file) => uploadCsv(target, file, true), meta: { isErrorInline: true } });
}

export function useImportCsv(target: CsvTarget): UseMutationResult<Report, Error, PickedDocument> {
  return useMutation({
    mutationFn: (file) => uploadCsv(target, file, false),
    meta: { invalidates: ['tags', 'devices', 'sources', 'source-nodes', 'home'] },
  });
}
