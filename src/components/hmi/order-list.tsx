import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardHeader } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Menu } from '@/components/ui/menu';
import type { FieldProps } from '@/hooks/use-validated-form';

export type OrderItem = { id: string; title: string; subtitle?: string; onPress?: () => void };

/** Rows with move buttons. `value` is the order of ids; items that it lacks come last. */
export function OrderList({
  items,
  value,
  onChange,
}: FieldProps<string[]> & { items: OrderItem[] }): ReactNode {
  const { t } = useTranslation();
  const getRank = ({ id }: OrderItem) => (value.includes(id) ? value.indexOf(id) : value.length);
  const orderedItems = [...items].sort((first, second) => getRank(first) - getRank(second));

  const moveItem = (id: string, targetIndex: number) => {
    const ids = orderedItems.map((item) => item.id).filter((otherId) => otherId !== id);
    onChange([...ids.slice(0, targetIndex), id, ...ids.slice(targetIndex)]);
  };

  return (
    <Menu>
      {orderedItems.map(({ id, ...header }, index) => (
        <View key={id} className="flex-row items-center gap-2 py-2">
          <View className="flex-1">
            <CardHeader {...header} />
          </View>
          <IconButton
            icon="up"
            variant="fill"
            label={t('hmi.moveUp', { name: header.title })}
            isDisabled={index === 0}
            onPress={() => moveItem(id, index - 1)}
          />
          <IconButton
            icon="down"
            variant="fill"
            label={t('hmi.moveDown', { name: header.title })}
            isDisabled={index === items.length - 1}
            onPress={() => moveItem(id, index + 1)}
          />
        </View>
      ))}
    </Menu>
  );
}
