import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import type { ValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import {
  formatReference,
  getLocation,
  getModbusShape,
  MODBUS_TABLES,
  VALUE_TYPES,
} from '@/lib/sources/modbus-address';
import type { AddressValues } from '@/lib/sources/tag-address';

import { ModbusPreview } from './modbus-preview';

const CONVENTIONS = ['reference', 'literal'] as const;

type ModbusFieldsProps = { source: Schemas['DataSource']; form: ValidatedForm<AddressValues> };

export function ModbusFields({ source, form }: ModbusFieldsProps): ReactNode {
  const { t } = useTranslation();
  const location = getLocation(form.values);
  const { isRegister, hasBit, isNumber } = getModbusShape(form.values);

  // The register stays the same, and is written the other way.
  const changeConvention = (convention: AddressValues['convention']) => {
    form.getFieldProps('convention').onChange(convention);
    if (!location) return;
    form.getFieldProps('table').onChange(location.table);
    form
      .getFieldProps('address')
      .onChange(convention === 'reference' ? formatReference(location) : String(location.address));
  };

  return (
    <>
      <SegmentedControl
        options={CONVENTIONS.map((value) => ({ value, label: t(`addresses.conventions.${value}`) }))}
        value={form.values.convention}
        onChange={changeConvention}
      />
      {form.values.convention === 'reference' ? (
        <TextField
          kind="integer"
          label={t('addresses.reference')}
          placeholder="40001"
          hint={
            location
              ? t('addresses.resolved', {
                  table: t(`addresses.tables.${location.table}`),
                  address: location.address,
                })
              : t('addresses.referenceHint')
          }
          {...form.getFieldProps('address')}
        />
      ) : (
        <>
          <SelectField
            label={t('addresses.table')}
            options={MODBUS_TABLES.map((value) => ({ value, label: t(`addresses.tables.${value}`) }))}
            {...form.getFieldProps('table')}
          />
          <TextField
            kind="integer"
            label={t('addresses.address')}
            hint={t('addresses.addressHint')}
            {...form.getFieldProps('address')}
          />
        </>
      )}
      {isRegister && (
        <SelectField
          label={t('addresses.valueType')}
          options={VALUE_TYPES.map((value) => ({ value, label: t(`addresses.valueTypes.${value}`) }))}
          {...form.getFieldProps('valueType')}
        />
      )}
      <ModbusPreview sourceId={source.id} form={form} />
      {isNumber && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <TextField kind="decimal" label={t('addresses.scale')} {...form.getFieldProps('scale')} />
          </View>
          <View className="flex-1">
            <TextField kind="decimal" label={t('addresses.offset')} {...form.getFieldProps('offset')} />
          </View>
        </View>
      )}
      {hasBit && (
        <TextField
          kind="integer"
          label={t('addresses.bit')}
          hint={t('addresses.bitHint')}
          {...form.getFieldProps('bit')}
        />
      )}
      <TextField
        kind="integer"
        label={t('sources.unitId')}
        hint={t('addresses.unitIdHint', { unitId: source.unit_id })}
        {...form.getFieldProps('unitId')}
      />
    </>
  );
}
