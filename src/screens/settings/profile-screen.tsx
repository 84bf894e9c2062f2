import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ProfilePhotoButtons } from '@/components/settings/profile-photo-buttons';
import { PersonHeader } from '@/components/team/person-header';
import { FormScreen } from '@/components/ui/form-screen';
import { Menu, MenuItem } from '@/components/ui/menu';
import { TextField } from '@/components/ui/text-field';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useSaveProfile } from '@/hooks/team/use-profile';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { requiredText } from '@/lib/form-schemas';
import { showToast } from '@/lib/toast';

const profileSchema = z.object({ display_name: requiredText });

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const saveProfile = useSaveProfile();
  const form = useValidatedForm({
    schema: profileSchema,
    defaultValues: { display_name: user.display_name },
    onSubmit: async (values) => {
      await saveProfile.mutateAsync(values);
      showToast({ title: t('profile.saved') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('profile.title')} form={form} submitLabel={t('common.save')}>
      <PersonHeader user={user}>
        <ProfilePhotoButtons />
      </PersonHeader>
      <TextField label={t('auth.yourName')} autoComplete="name" {...form.getFieldProps('display_name')} />
      <Menu>
        <MenuItem
          icon="key"
          label={t('profile.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <MenuItem
          isDestructive
          icon="delete"
          label={t('profile.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Menu>
    </FormScreen>
  );
}
