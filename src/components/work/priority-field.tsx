import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PRIORITIES } from '@/components/alarms/priority-badge';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { FieldProps } from '@/hooks/use-validated-form';

export function PriorityField({ value, onChange }: FieldProps<number>): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('work.priority')}>
      <SegmentedControl<number>
        options={PRIORITIES.map((priority) => ({ value: priority, label: t(`work.priorities.${priority}`) }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
