import { useNavigation } from '@react-navigation/native';

import type { MapTarget } from '@/lib/map/geometry';

type TargetActions = { navigateTo: (target: MapTarget) => void; showOnMap: (target: MapTarget) => void };

export function useTargetActions(): TargetActions {
  const navigation = useNavigation();
  return {
    navigateTo: (target) => navigation.navigate('Navigate', target),
    showOnMap: (target) => navigation.navigate('MapTarget', target),
  };
}
