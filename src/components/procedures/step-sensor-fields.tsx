import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TagField } from '@/components/tags/tag-field';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useTag } from '@/hooks/tags/use-tags';
import type { FieldProps } from '@/hooks/use-validated-form';

type StepSensorFieldsProps = {
  tagField: FieldProps<string | null>;
  toleranceField: FieldProps<string>;
  unitField: FieldProps<string>;
};

/** Binds a data step to a tag. */
export function StepSensorFields({ tagField, toleranceField, unitField }: StepSensorFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { data: tag } = useTag(tagField.value);

  return (
    <>
      <TagField
        label={t('verification.sensor.label')}
        hint={t('verification.sensor.hint')}
        {...tagField}
        error={tag && tag.data_type !== 'number' ? t('verification.errors.tag_not_numeric') : undefined}
      />
      {tag?.unit && tag.unit !== unitField.value.trim() ? (
        <Notice tone="warning" icon="warning" text={t('verification.sensor.otherUnit', { unit: tag.unit })}>
          <Button
            isCompact
            variant="plain"
            label={t('verification.sensor.useUnit', { unit: tag.unit })}
            onPress={() => unitField.onChange(tag.unit)}
          />
        </Notice>
      ) : null}
      {tagField.value && (
        <>
          <TextField
            kind="decimal"
            label={t('verification.sensor.tolerance')}
            hint={t('verification.sensor.toleranceHint')}
            {...toleranceField}
          />
          <Button
            isCompact
            variant="secondary"
            label={t('verification.sensor.remove')}
            onPress={() => tagField.onChange(null)}
          />
        </>
      )}
    </>
  );
}
