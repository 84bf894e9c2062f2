import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConversationGate } from '@/components/messages/conversation-gate';
import { PeopleField } from '@/components/team/people-field';
import { FormScreen } from '@/components/ui/form-screen';
import { FormSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useUpdateConversation } from '@/hooks/messages/use-conversations';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Conversation } from '@/lib/messages/types';

const conversationSchema = z.object({ title: z.string().trim(), member_ids: z.array(z.string()) });

export function ConversationEditorScreen({
  route,
}: StaticScreenProps<{ conversationId: string }>): ReactNode {
  return (
    <ConversationGate conversationId={route.params.conversationId} skeleton={<FormSkeleton />}>
      {(conversation) => <ConversationForm conversation={conversation} />}
    </ConversationGate>
  );
}

function ConversationForm({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateConversation = useUpdateConversation(conversation.id);
  const form = useValidatedForm({
    schema: conversationSchema,
    defaultValues: {
      title: conversation.title,
      member_ids: conversation.participants.filter(({ active }) => active).map(({ id }) => id),
    },
    onSubmit: async (values) => {
      await updateConversation.mutateAsync(values);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('messages.details.edit')} form={form} submitLabel={t('common.save')}>
      <TextField label={t('messages.details.name')} {...form.getFieldProps('title')} />
      <PeopleField
        label={t('team.members')}
        hint={t('messages.details.editHint')}
        {...form.getFieldProps('member_ids')}
      />
    </FormScreen>
  );
}
