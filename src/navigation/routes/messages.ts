import { ConversationDetailsScreen } from '@/screens/messages/conversation-details-screen';
import { ConversationEditorScreen } from '@/screens/messages/conversation-editor-screen';
import { ConversationScreen } from '@/screens/messages/conversation-screen';
import { NewConversationScreen } from '@/screens/messages/new-conversation-screen';
import { ShareCardScreen } from '@/screens/messages/share-card-screen';

export const messageRoutes = {
  Conversation: {
    screen: ConversationScreen,
    linking: { path: 'conversations/:conversationId', parse: { sequence: Number } },
  },
  ConversationDetails: {
    screen: ConversationDetailsScreen,
    linking: 'conversations/:conversationId/details',
  },
  ConversationEditor: { screen: ConversationEditorScreen, linking: 'conversation-editor/:conversationId' },
  NewConversation: { screen: NewConversationScreen, linking: 'new-conversation' },
  ShareCard: { screen: ShareCardScreen, linking: 'share/:kind/:id' },
};
