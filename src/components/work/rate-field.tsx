import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import { useOrganization } from '@/hooks/organization/use-organization';
import type { FieldProps } from '@/hooks/use-validated-form';

export function RateField(props: FieldProps<string>): ReactNode {
  const { t } = useTranslation();
  const currency = useOrganization().data?.currency;
  return (
    <TextField kind="decimal" label={t('work.rate')} hint={t('work.rateHint')} suffix={currency} {...props} />
  );
}
