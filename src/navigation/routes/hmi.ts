import { AnchorPlacementScreen } from '@/screens/hmi/anchor-placement-screen';
import { HubEditorScreen } from '@/screens/hmi/hub-editor-screen';
import { HubOrderScreen } from '@/screens/hmi/hub-order-screen';
import { HubRoomScreen } from '@/screens/hmi/hub-room-screen';
import { HubSharingScreen } from '@/screens/hmi/hub-sharing-screen';
import { NewHubScreen } from '@/screens/hmi/new-hub-screen';
import { SiteArScreen } from '@/screens/hmi/site-ar-screen';
import { WidgetEditorScreen } from '@/screens/hmi/widget-editor-screen';
import { WidgetModelScreen } from '@/screens/hmi/widget-model-screen';

export const hmiRoutes = {
  NewHub: { screen: NewHubScreen, linking: 'new-hub' },
  HubOrder: { screen: HubOrderScreen, linking: 'hub-order' },
  HubEditor: { screen: HubEditorScreen, linking: 'hubs/:hubId/edit' },
  HubSharing: { screen: HubSharingScreen, linking: 'hubs/:hubId/sharing' },
  HubRoom: { screen: HubRoomScreen, linking: 'hubs/:hubId/room' },
  SiteAr: { screen: SiteArScreen, linking: 'on-site/:siteId?' },
  AnchorPlacement: { screen: AnchorPlacementScreen, linking: 'anchor-placement' },
  WidgetEditor: { screen: WidgetEditorScreen, linking: 'widget-editor/:widgetId?' },
  WidgetModel: { screen: WidgetModelScreen, linking: 'widgets/:widgetId/model' },
};
