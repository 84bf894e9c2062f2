import { MarkerEditorScreen } from '@/screens/sites/marker-editor-screen';
import { MarkerPlacementScreen } from '@/screens/sites/marker-placement-screen';
import { MarkersScreen } from '@/screens/sites/markers-screen';
import { PlanEditorScreen } from '@/screens/sites/plan-editor-screen';
import { SiteEditorScreen } from '@/screens/sites/site-editor-screen';
import { SiteScreen } from '@/screens/sites/site-screen';
import { SitesScreen } from '@/screens/sites/sites-screen';
import { ZoneEditorScreen } from '@/screens/sites/zone-editor-screen';

export const siteRoutes = {
  Sites: { screen: SitesScreen, linking: 'sites' },
  Site: { screen: SiteScreen, linking: 'sites/:siteId' },
  SiteEditor: { screen: SiteEditorScreen, linking: 'site-editor/:siteId' },
  PlanEditor: { screen: PlanEditorScreen, linking: 'plan-editor/:siteId?' },
  ZoneEditor: { screen: ZoneEditorScreen, linking: 'sites/:siteId/zone-editor/:zoneId?' },
  Markers: { screen: MarkersScreen, linking: 'markers' },
  MarkerEditor: { screen: MarkerEditorScreen, linking: 'marker-editor/:markerId' },
  MarkerPlacement: { screen: MarkerPlacementScreen, linking: 'marker-placement/:markerId' },
};
