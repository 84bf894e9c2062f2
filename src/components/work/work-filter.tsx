import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PRIORITIES } from '@/components/alarms/priority-badge';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';

const STATES = ['open', 'completed', 'cancelled', 'draft'] as const;

export type WorkFilter = { state: (typeof STATES)[number]; priority?: (typeof PRIORITIES)[number] };

type FilterProps = { filter: WorkFilter; onChange: (filter: WorkFilter) => void };

export function WorkFilterButton({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const canSeeDrafts = useHasRole(MANAGEMENT_ROLES);

  return (
    <>
      <IconButton icon="filter" label={t('work.filter')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('work.filter')}>
        <Field label={t('work.status')}>
          <View className="flex-row flex-wrap gap-2 rounded-card bg-background p-2">
            {STATES.filter((state) => state !== 'draft' || canSeeDrafts).map((state) => (
              <Chip
                key={state}
                label={t(`work.stateFilters.${state}`)}
                isSelected={state === filter.state}
                onPress={() => onChange({ ...filter, state })}
              />
            ))}
          </View>
        </Field>
        <Field label={t('work.priority')}>
          <View className="flex-row flex-wrap gap-2 rounded-card bg-background p-2">
            {PRIORITIES.map((priority) => (
              <Chip
                key={priority}
                label={t(`work.priorities.${priority}`)}
                isSelected={priority === filter.priority}
                onPress={() =>
                  onChange({ ...filter, priority: priority === filter.priority ? undefined : priority })
                }
              />
            ))}
          </View>
        </Field>
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

/** One chip for each filter that differs from the default. Pressing it clears that filter. */
export function ActiveFilterChips({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManagement = useHasRole(MANAGEMENT_ROLES);

  if (filter.state === 'open' && !filter.priority) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {filter.state !== 'open' && (
        <Chip
          isSelected
          icon="close"
          label={t(`work.stateFilters.${filter.state}`)}
          onPress={() => onChange({ ...filter, state: 'open' })}
        />
      )}
      {filter.priority && (
        <Chip
          isSelected
          icon="close"
          label={t(`work.priorities.${filter.priority}`)}
          onPress={() => onChange({ state: filter.state })}
        />
      )}
      {isManagement && filter.state === 'completed' && (
        <Chip icon="invoice" label={t('work.invoices')} onPress={() => navigation.navigate('Invoices')} />
      )}
    </View>
  );
}
