import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { LIGHT_COLORS } from '@/constants/colors';
import { useArState } from '@/hooks/ar/use-ar-session';
import { useSiteAlignment } from '@/hooks/ar/use-site-alignment';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDateFormat } from '@/hooks/use-date-format';
import { getIsTrackingLimited } from '@/lib/ar/session-state';

import { Reticle } from './ar-chrome';
import { ArView, type ArViewProps } from './ar-view';
import { MapAlignmentPanel } from './map-alignment-panel';

function Viewfinder() {
  return (
    <Svg width={220} height={220} viewBox="0 0 220 220" aria-hidden>
      <Path
        d="M4 48V24Q4 4 24 4H48M172 4H196Q216 4 216 24V48M216 172V196Q216 216 196 216H172M48 216H24Q4 216 4 196V172"
        fill="none"
        stroke={LIGHT_COLORS.primary}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/**
 * An `ArView` whose `nodes` are in the coordinates of the site `siteId`. Until the user has aligned, to a
 * marker or by two map points, it shows how to align instead of `banner`, `nodes`, `overlay` and `children`.
 */
export function AlignedArView({ siteId, ...props }: ArViewProps & { siteId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useDateFormat();
  const { session, banner, fallback } = props;
  const currentTime = useCurrentTime(5000);
  const siteTargets = useSiteAlignment(session, siteId);
  const alignment = useArState(session, (state) => state.alignment);
  const isMarkerInView = useArState(session, (state) => state.sightings.length > 0);
  // `ArView` offers the fallback itself then.
  const isTrackingLimited = useArState(session, getIsTrackingLimited);
  const [isMapChosen, setIsMapChosen] = useState(false);
  const markerTargets = props.markerTargets ?? siteTargets;

  if (alignment) {
    const age = formatDuration(currentTime - alignment.alignedAt);
    const number = alignment.markerNumber;
    const status = number === null ? t('ar.align.byMap', { age }) : t('ar.align.byMarker', { number, age });
    const realign = () => {
      setIsMapChosen(false);
      session.clearAlignment();
    };
    return (
      <ArView
        {...props}
        markerTargets={markerTargets}
        banner={{ ...banner, subtitle: banner.subtitle ?? status }}
        tools={
          <>
            <IconButton icon="align" label={t('ar.align.again')} onPress={realign} />
            {props.tools}
          </>
        }
      />
    );
  }

  const hasMarkers = siteTargets.length > 0;
  const unalignedProps = { ...props, markerTargets, nodes: [], tools: null };
  if (isMapChosen || !hasMarkers)
    return (
      <ArView
        {...unalignedProps}
        banner={{ icon: 'align', title: t('ar.align.mapTitle'), subtitle: t('ar.align.mapHint') }}
        overlay={<Reticle />}
      >
        <MapAlignmentPanel
          session={session}
          siteId={siteId}
          alternative={
            hasMarkers ? { label: t('ar.align.useMarker'), onPress: () => setIsMapChosen(false) } : fallback
          }
        />
      </ArView>
    );

  return (
    <ArView
      {...unalignedProps}
      banner={{
        icon: 'qrCode',
        title: t(isMarkerInView ? 'ar.align.holdTitle' : 'ar.align.markerTitle'),
        subtitle: t('ar.align.markerHint'),
      }}
      overlay={<Viewfinder />}
    >
      <Text color="muted">{t('ar.align.markerBody')}</Text>
      <View className="flex-row gap-3">
        {fallback && !isTrackingLimited && <Button {...fallback} variant="secondary" className="flex-1" />}
        <Button
          variant="secondary"
          label={t('ar.align.useMap')}
          onPress={() => setIsMapChosen(true)}
          className="flex-1"
        />
      </View>
    </ArView>
  );
}
