import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { FieldLabels } from '@/components/ui/field';
import { PickerField } from '@/components/ui/picker-field';
import { SearchOptions } from '@/components/ui/search-options';
import { useDevice, useDevices } from '@/hooks/tags/use-devices';
import type { FieldProps } from '@/hooks/use-validated-form';

/** An optional device. */
export function DeviceField({
  value,
  onChange,
  ...labels
}: FieldLabels & FieldProps<string | null>): ReactNode {
  'use no memo'; // React Compiler does not compile a component that passes a hook.
  const { t } = useTranslation();
  const { data: selectedDevice } = useDevice(value);

  return (
    <PickerField {...labels} summary={selectedDevice?.name} placeholder={t('common.none')}>
      {(closeSheet) => {
        const selectDevice = (deviceId: string | null) => {
          onChange(deviceId);
          closeSheet();
        };
        return (
          <>
            <SearchOptions
              useItems={useDevices}
              describeItem={(device) => ({ label: device.name, description: device.description })}
              selectedId={value}
              emptyText={t('tags.emptyDevicesBody')}
              onSelect={(device) => selectDevice(device.id)}
            />
            {value && (
              <Button variant="secondary" label={t('tags.noDevice')} onPress={() => selectDevice(null)} />
            )}
          </>
        );
      }}
    </PickerField>
  );
}
