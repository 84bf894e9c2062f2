import { BrowseSourceScreen } from '@/screens/sources/browse-source-screen';
import { SourceEditorScreen } from '@/screens/sources/source-editor-screen';
import { SourcesScreen } from '@/screens/sources/sources-screen';

export const sourceRoutes = {
  Sources: { screen: SourcesScreen, linking: 'sources' },
  SourceEditor: { screen: SourceEditorScreen, linking: 'source-editor/:sourceId?' },
  BrowseSource: { screen: BrowseSourceScreen, linking: 'sources/:sourceId/browse' },
};
