import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import type { FormStatus } from '@/hooks/use-validated-form';
import { getErrorMessage, isNetworkError } from '@/lib/api/errors';

import { Button } from './button';
import { Notice } from './notice';
import { Screen, ScrollContent, type ScreenProps } from './screen';

type SubmitButtonProps = { form: FormStatus; label: string };

/** The form's main action, below the failure of its last submission. */
export function SubmitButton({ form, label }: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="w-full gap-3">
      {form.formError && <Notice tone="error" text={getErrorMessage(form.formError)} />}
      <Button
        label={isNetworkError(form.formError) ? t('common.retry') : label}
        onPress={form.submit}
        isLoading={form.isSubmitting}
      />
    </View>
  );
}

type FormScreenProps = Omit<ScreenProps, 'footer'> & {
  form: FormStatus;
  submitLabel: string;
  /** The screen is closing because its object was deleted, so unsaved input no longer matters. */
  isDeleting?: boolean;
};

/** A screen of fields. It asks before unsaved input is discarded. */
export function FormScreen({
  form,
  submitLabel,
  isDeleting = false,
  children,
  ...screenProps
}: FormScreenProps): ReactNode {
  useDiscardConfirmation(form.hasUnsavedChanges && !form.isSubmitting && !isDeleting);
  return (
    <Screen {...screenProps} footer={<SubmitButton form={form} label={submitLabel} />}>
      <ScrollContent gap={16}>{children}</ScrollContent>
    </Screen>
  );
}
