import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { SubmitButton } from '@/components/ui/form-screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useShelveAlarm } from '@/hooks/alarms/use-shelving';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { requiredText } from '@/lib/form-schemas';

const DURATIONS_MINUTES = [30, 60, 240, 480, 1440];

const shelvingSchema = z.object({ duration_minutes: z.number(), reason: requiredText });

export function ShelveButton({ alarmId, className }: { alarmId: string; className?: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const shelveAlarm = useShelveAlarm(alarmId);
  const form = useValidatedForm({
    schema: shelvingSchema,
    defaultValues: { duration_minutes: 60, reason: '' },
    onSubmit: async (values) => {
      await shelveAlarm.mutateAsync(values);
      setIsOpen(false);
    },
  });
  const durationOptions = DURATIONS_MINUTES.map((minutes) => ({
    value: minutes,
    label:
      minutes < 60
        ? t('common.duration.minutes', { minutes })
        : t('alarms.shelving.hours', { hours: minutes / 60 }),
  }));

  return (
    <>
      <Button
        variant="secondary"
        className={className}
        label={t('alarms.shelving.shelve')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('alarms.shelving.title')}>
        <Text color="muted">{t('alarms.shelving.explanation')}</Text>
        <Field label={t('alarms.shelving.duration')}>
          <SegmentedControl options={durationOptions} {...form.getFieldProps('duration_minutes')} />
        </Field>
        <TextField
          label={t('alarms.shelving.reason')}
          placeholder={t('alarms.shelving.reasonPlaceholder')}
          {...form.getFieldProps('reason')}
        />
        <SubmitButton form={form} label={t('alarms.shelving.confirm')} />
      </Sheet>
    </>
  );
}
