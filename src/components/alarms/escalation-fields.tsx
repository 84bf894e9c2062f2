import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/select-field';
import { useGroups } from '@/hooks/team/use-groups';
import { useDateFormat } from '@/hooks/use-date-format';
import type { FieldProps } from '@/hooks/use-validated-form';

const DELAYS_MINUTES = [2, 5, 10, 15, 30, 60, 120];

type EscalationFieldsProps = { group: FieldProps<string | null>; delay: FieldProps<number> };

export function EscalationFields({ group, delay }: EscalationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useDateFormat();
  const { data: groups = [] } = useGroups();
  const groupOptions = [
    { value: null, label: t('alarms.escalation.nobody') },
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
  ];
  // The API accepts any delay, so the saved one can be missing from the list.
  const delayOptions = [...new Set([...DELAYS_MINUTES, delay.value])]
    .sort((first, second) => first - second)
    .map((minutes) => ({ value: minutes, label: formatDuration(minutes * 60_000) }));

  return (
    <>
      <SelectField
        label={t('alarms.escalation.group')}
        hint={t('alarms.escalation.hint')}
        options={groupOptions}
        {...group}
      />
      {group.value && <SelectField label={t('alarms.escalation.delay')} options={delayOptions} {...delay} />}
    </>
  );
}
