import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { FieldLabels } from '@/components/ui/field';
import { PickerField } from '@/components/ui/picker-field';
import { SearchOptions } from '@/components/ui/search-options';
import type { FieldProps } from '@/hooks/use-validated-form';
import { useProcedure, useProcedures } from '@/hooks/work/use-procedures';

type ProcedureOptionsProps = { selectedId: string | null; emptyText: string; onSelect: (id: string) => void };

export function ProcedureOptions({ onSelect, ...props }: ProcedureOptionsProps): ReactNode {
  'use no memo'; // React Compiler does not compile a component that passes a hook.
  const { t } = useTranslation();
  return (
    <SearchOptions
      {...props}
      useItems={useProcedures}
      describeItem={({ title, step_count }) => ({
        label: title,
        description: t('procedures.stepCount', { count: step_count }),
      })}
      onSelect={({ id }) => onSelect(id)}
    />
  );
}

export function ProcedureField({
  value,
  onChange,
  ...labels
}: FieldLabels & FieldProps<string | null>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: selectedProcedure } = useProcedure(value);

  return (
    <PickerField {...labels} summary={selectedProcedure?.title}>
      {(closeSheet) => (
        <>
          <ProcedureOptions
            selectedId={value}
            emptyText={t('procedures.emptyBody')}
            onSelect={(procedureId) => {
              onChange(procedureId);
              closeSheet();
            }}
          />
          <Button
            variant="secondary"
            icon="add"
            label={t('procedures.newProcedure')}
            onPress={() => {
              closeSheet();
              navigation.navigate('ProcedureEditor', {});
            }}
          />
        </>
      )}
    </PickerField>
  );
}
