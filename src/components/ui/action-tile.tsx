import type { ReactNode } from 'react';

import { CARD_SHADOW } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ActionTileProps = { icon: IconName; label: string; onPress: () => void };

/** One of a row of secondary actions. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      className="min-h-[68px] flex-1 items-center justify-center gap-1 rounded-card bg-card p-2"
      style={CARD_SHADOW}
    >
      <Icon name={icon} />
      <Text variant="label" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}
