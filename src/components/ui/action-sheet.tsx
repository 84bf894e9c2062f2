import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { IconButton } from './icon-button';
import { MenuItem } from './menu';
import { Sheet } from './sheet';

export type SheetAction = { icon: IconName; label: string; onPress: () => void; isDestructive?: boolean };

type ActionSheetButtonProps = { title: string; actions: (SheetAction | false)[] };

/** The "more" button of a title bar. It is hidden when no action applies. */
export function ActionSheetButton({ title, actions }: ActionSheetButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter((action) => action !== false);

  const runAction = (action: SheetAction) => {
    setIsOpen(false);
    action.onPress();
  };

  if (availableActions.length === 0) return null;
  return (
    <>
      <IconButton icon="more" label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <View>
          {availableActions.map((action) => (
            <MenuItem key={action.label} {...action} onPress={() => runAction(action)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
