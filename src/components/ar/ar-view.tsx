import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ThemeScope } from '@/components/ui/theme-scope';
import { useArAvailability } from '@/hooks/ar/use-ar-availability';
import { useArState } from '@/hooks/ar/use-ar-session';
import { useCameraLock } from '@/hooks/ar/use-camera-lock';
import { IDENTITY_TRANSFORM, invertTransform } from '@/lib/ar/geometry';
import type { ArNode } from '@/lib/ar/nodes';
import type { ArSession } from '@/lib/ar/session';
import { getIsTrackingLimited, getTracking } from '@/lib/ar/session-state';
import type { MarkerTarget } from '@/services/ar';
import { getServices } from '@/services/registry';

import { ArBanner, ArPanel, TorchButton, type ArBannerContent } from './ar-chrome';
import { ArUnavailable, type ArFallback } from './ar-unavailable';

export type ArViewProps = PropsWithChildren<{
  session: ArSession;
  /** The screen's name, shown when AR is unavailable. */
  title: string;
  /** A tracking hint replaces it while tracking is limited. */
  banner: ArBannerContent;
  /** Hidden while tracking is limited. */
  nodes?: ArNode[];
  onNodePress?: (nodeId: string) => void;
  /** Centred over the camera, and hidden while tracking is limited. It takes no touches. */
  overlay?: ReactNode;
  /** Icon buttons below the banner, beside the torch. */
  tools?: ReactNode;
  /** Offered when AR is unavailable or has lost track. */
  fallback?: ArFallback;
  markerTargets?: MarkerTarget[];
  isScanning?: boolean;
  /** Defaults to going back. */
  onClose?: () => void;
}>;

/**
 * A full-screen camera view with its permission, support and tracking states. `children` fill the bottom
 * panel. `nodes` are in session coordinates; for site coordinates use `AlignedArView`.
 */
export function ArView(props: ArViewProps): ReactNode {
  const availability = useArAvailability();
  if (availability === 'unsupported' || availability === 'denied')
    return <ArUnavailable title={props.title} reason={availability} fallback={props.fallback} />;
  return <CameraView {...props} isPermitted={availability === 'available'} />;
}

function CameraView({
  session,
  banner,
  nodes = [],
  onNodePress,
  overlay,
  tools,
  fallback,
  markerTargets = [],
  isScanning = false,
  isPermitted,
  onClose,
  children,
}: ArViewProps & { isPermitted: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCamera = useCameraLock() && isPermitted;
  const tracking = useArState(session, getTracking);
  const transform = useArState(session, (state) => state.alignment?.transform);
  const { Scene } = getServices().ar;
  const { attachScene, handleEvent } = session;
  const isTracking = tracking === 'normal';
  const isLimited = useArState(session, getIsTrackingLimited);
  const bannerContent: ArBannerContent = isTracking
    ? banner
    : {
        icon: isLimited ? 'warning' : 'arView',
        title: t(`ar.tracking.${tracking}.title`),
        subtitle: t(`ar.tracking.${tracking}.hint`),
      };

  return (
    <ThemeScope scheme="dark" style={{ flex: 1 }}>
      <View className="flex-1 bg-background">
        {hasCamera && <StatusBar style="light" />}
        {hasCamera && (
          <Scene
            ref={attachScene}
            nodes={isTracking ? nodes : []}
            rootTransform={transform ? invertTransform(transform) : IDENTITY_TRANSFORM}
            markerTargets={markerTargets}
            isScanning={isScanning}
            onEvent={handleEvent}
            onNodePress={onNodePress}
          />
        )}
        <View className="absolute inset-0 items-center justify-center" style={{ pointerEvents: 'none' }}>
          {isTracking && overlay}
        </View>
        <ArBanner
          {...bannerContent}
          iconColor={isLimited ? 'warning' : 'primary'}
          onClose={onClose ?? (() => navigation.goBack())}
        />
        <View className="me-5 mt-3 gap-3 self-end">
          {hasCamera && <TorchButton />}
          {tools}
        </View>
        <View className="flex-1" style={{ pointerEvents: 'none' }} />
        {isLimited && fallback && <Button {...fallback} icon="map" className="mb-4 self-center" />}
        {children ? <ArPanel>{children}</ArPanel> : null}
      </View>
    </ThemeScope>
  );
}
