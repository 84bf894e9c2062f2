import { DeviceEditorScreen } from '@/screens/tags/device-editor-screen';
import { DeviceScreen } from '@/screens/tags/device-screen';
import { EquipmentScreen } from '@/screens/tags/equipment-screen';
import { HistoryStorageScreen } from '@/screens/tags/history-storage-screen';
import { TagEditorScreen } from '@/screens/tags/tag-editor-screen';
import { TagScreen } from '@/screens/tags/tag-screen';

export const tagRoutes = {
  Equipment: { screen: EquipmentScreen, linking: 'equipment' },
  Device: { screen: DeviceScreen, linking: 'devices/:deviceId' },
  DeviceEditor: { screen: DeviceEditorScreen, linking: 'device-editor/:deviceId?' },
  HistoryStorage: { screen: HistoryStorageScreen, linking: 'history-storage' },
  Tag: { screen: TagScreen, linking: 'tags/:tagId' },
  TagEditor: { screen: TagEditorScreen, linking: 'tag-editor/:tagId' },
};
