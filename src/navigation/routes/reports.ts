import { HandoverScreen } from '@/screens/reports/handover-screen';
import { ReportsScreen } from '@/screens/reports/reports-screen';
import { DeviceNoteScreen } from '@/screens/tags/device-note-screen';

export const reportRoutes = {
  Reports: { screen: ReportsScreen, linking: 'reports' },
  Handover: { screen: HandoverScreen, linking: 'handover' },
  DeviceNote: { screen: DeviceNoteScreen, linking: 'devices/:deviceId/note' },
};
