import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { OptionList } from '@/components/ui/select-field';
import { useShareMedia } from '@/hooks/media/use-share';
import { useCreateMarkerSheets } from '@/hooks/sites/use-markers';
import type { Schemas } from '@/lib/api/types';

type MarkerPrintingProps = { markers: Schemas['Marker'][]; onDone: () => void };

/** Starts with the markers that are not on a wall yet. The share sheet offers the printer. */
export function MarkerPrinting({ markers, onDone }: MarkerPrintingProps): ReactNode {
  const { t } = useTranslation();
  const createSheets = useCreateMarkerSheets();
  const shareMedia = useShareMedia();
  const [markerIds, setMarkerIds] = useState(() => markers.filter(({ x }) => x === null).map(({ id }) => id));

  const toggleMarker = (id: string) =>
    setMarkerIds(markerIds.includes(id) ? markerIds.filter((other) => other !== id) : [...markerIds, id]);
  const sharePdf = () =>
    createSheets.mutate(markerIds, { onSuccess: (pdf) => shareMedia.mutate(pdf, { onSuccess: onDone }) });

  return (
    <>
      <Notice icon="print" text={t('sites.markers.printHint')} />
      <OptionList
        isMultiple
        options={markers.map(({ id, number, device_name: description }) => ({
          value: id,
          label: t('sites.markers.name', { number }),
          description,
        }))}
        selectedValues={markerIds}
        onSelect={toggleMarker}
      />
      <Button
        icon="pdf"
        label={t('sites.markers.createPdf')}
        isDisabled={markerIds.length === 0}
        isLoading={createSheets.isPending || shareMedia.isPending}
        onPress={sharePdf}
      />
    </>
  );
}
