import { AlarmEditorScreen } from '@/screens/alarms/alarm-editor-screen';
import { AlarmEventScreen } from '@/screens/alarms/alarm-event-screen';
import { AlarmRulesScreen } from '@/screens/alarms/alarm-rules-screen';

export const alarmRoutes = {
  AlarmEvent: { screen: AlarmEventScreen, linking: 'alarm-events/:eventId' },
  AlarmRules: { screen: AlarmRulesScreen, linking: 'alarm-rules' },
  AlarmEditor: { screen: AlarmEditorScreen, linking: 'alarm-editor/:alarmId?' },
};
