import { HubEditorScreen } from '@/screens/hmi/hub-editor-screen';
import { HubOrderScreen } from '@/screens/hmi/hub-order-screen';
import { HubSharingScreen } from '@/screens/hmi/hub-sharing-screen';
import { NewHubScreen } from '@/screens/hmi/new-hub-screen';
import { WidgetEditorScreen } from '@/screens/hmi/widget-editor-screen';
import { WidgetModelScreen } from '@/screens/hmi/widget-model-screen';

export const hmiRoutes = {
  NewHub: { screen: NewHubScreen, linking: 'new-hub' },
  HubOrder: { screen: HubOrderScreen, linking: 'hub-order' },
  HubEditor: { screen: HubEditorScreen, linking: 'hubs/:hubId/edit' },
  HubSharing: { screen: HubSharingScreen, linking: 'hubs/:hubId/sharing' },
  WidgetEditor: { screen: WidgetEditorScreen, linking: 'widget-editor/:widgetId?' },
  WidgetModel: { screen: WidgetModelScreen, linking: 'widgets/:widgetId/model' },
};
