import { DevicePlacementScreen } from '@/screens/map/device-placement-screen';
import { MapTargetScreen } from '@/screens/map/map-target-screen';
import { MarkerScannerScreen } from '@/screens/map/marker-scanner-screen';
import { ScannedMarkerScreen } from '@/screens/map/scanned-marker-screen';
import { SearchScreen } from '@/screens/map/search-screen';

export const mapRoutes = {
  MapTarget: { screen: MapTargetScreen, linking: { path: 'map-target', parse: { x: Number, y: Number } } },
  Search: { screen: SearchScreen, linking: 'search' },
  MarkerScanner: { screen: MarkerScannerScreen, linking: 'marker-scanner' },
  ScannedMarker: { screen: ScannedMarkerScreen, linking: 'markers/:markerId' },
  DevicePlacement: { screen: DevicePlacementScreen, linking: 'device-placement/:deviceId' },
};
