import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SubmitButton } from '@/components/ui/form-screen';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import type { FormStatus } from '@/hooks/use-validated-form';

type MapFormScreenProps = Omit<ScreenProps, 'footer'> & {
  form: FormStatus;
  submitLabel: string;
  /** What to do on the map. `error` replaces it. */
  hint: string;
  error?: string;
  /** Fields that stay above the keyboard, with the submit button. */
  fields?: ReactNode;
  isDeleting?: boolean;
};

/** A form whose main input is a map, which takes the height that is left. */
export function MapFormScreen({
  form,
  submitLabel,
  hint,
  error,
  fields,
  isDeleting = false,
  children,
  ...screenProps
}: MapFormScreenProps): ReactNode {
  useDiscardConfirmation(form.hasUnsavedChanges && !form.isSubmitting && !isDeleting);
  return (
    <Screen
      {...screenProps}
      footer={
        <View className="flex-1 gap-3">
          {fields}
          <SubmitButton form={form} label={submitLabel} />
        </View>
      }
    >
      <View className="flex-1 gap-2 px-5">
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'muted'}
          className="min-h-9"
        >
          {error ?? hint}
        </Text>
        {children}
      </View>
    </Screen>
  );
}
