import { ADMIN_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { DevicePlacementArScreen } from '@/screens/ar/device-placement-ar-screen';
import { NavigateScreen } from '@/screens/ar/navigate-screen';
import { SiteScanScreen } from '@/screens/ar/site-scan-screen';

function useIsAdmin(): boolean {
  return useHasRole(ADMIN_ROLES);
}

export const arRoutes = {
  Navigate: { screen: NavigateScreen, linking: { path: 'navigate', parse: { x: Number, y: Number } } },
  SiteScan: { screen: SiteScanScreen, linking: 'site-scan/:siteId?', if: useIsAdmin },
  DevicePlacementAr: { screen: DevicePlacementArScreen, linking: 'device-placement-ar/:siteId/:deviceId' },
};
