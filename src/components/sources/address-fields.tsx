import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import type { ValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import type { AddressValues } from '@/lib/sources/tag-address';

import { ModbusFields } from './modbus-fields';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

type AddressFieldsProps = { source: Schemas['DataSource']; form: ValidatedForm<AddressValues> };

/** Where a tag's value is found in its source. */
export function AddressFields({ source, form }: AddressFieldsProps): ReactNode {
  const { t } = useTranslation();

  if (source.kind === 'modbus') return <ModbusFields source={source} form={form} />;
  if (source.kind === 'opcua') {
    return (
      <TextField
        {...VERBATIM}
        label={t('addresses.nodeId')}
        hint={t('addresses.nodeIdHint')}
        placeholder="ns=2;s=Pump.Speed"
        {...form.getFieldProps('node_id')}
      />
    );
  }
  return (
    <>
      <TextField
        {...VERBATIM}
        label={t('addresses.topic')}
        placeholder="plant/pump1"
        {...form.getFieldProps('node_id')}
      />
      <TextField
        {...VERBATIM}
        label={t('addresses.jsonPath')}
        hint={t('addresses.jsonPathHint')}
        {...form.getFieldProps('jsonPath')}
      />
      <TextField
        kind="integer"
        label={t('addresses.staleAfter')}
        hint={t('addresses.staleAfterHint')}
        suffix="s"
        {...form.getFieldProps('stale_after_seconds')}
      />
    </>
  );
}
