import { TriggerEditorScreen } from '@/screens/triggers/trigger-editor-screen';
import { TriggersScreen } from '@/screens/triggers/triggers-screen';

export const triggerRoutes = {
  Triggers: { screen: TriggersScreen, linking: 'triggers' },
  TriggerEditor: { screen: TriggerEditorScreen, linking: 'trigger-editor/:triggerId?' },
};
