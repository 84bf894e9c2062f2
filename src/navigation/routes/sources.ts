import { BrowseSourceScreen } from '@/screens/sources/browse-source-screen';
import { CsvTransferScreen } from '@/screens/sources/csv-transfer-screen';
import { NewTagScreen } from '@/screens/sources/new-tag-screen';
import { SourceEditorScreen } from '@/screens/sources/source-editor-screen';
import { SourceScreen } from '@/screens/sources/source-screen';
import { SourcesScreen } from '@/screens/sources/sources-screen';
import { TagAddressScreen } from '@/screens/sources/tag-address-screen';

export const sourceRoutes = {
  Sources: { screen: SourcesScreen, linking: 'sources' },
  Source: { screen: SourceScreen, linking: 'sources/:sourceId' },
  SourceEditor: { screen: SourceEditorScreen, linking: 'source-editor/:sourceId?' },
  BrowseSource: { screen: BrowseSourceScreen, linking: 'sources/:sourceId/browse' },
  NewTag: { screen: NewTagScreen, linking: 'sources/:sourceId/new-tag' },
  TagAddress: { screen: TagAddressScreen, linking: 'tag-address/:tagId' },
  CsvTransfer: { screen: CsvTransferScreen, linking: 'csv/:resource' },
};
