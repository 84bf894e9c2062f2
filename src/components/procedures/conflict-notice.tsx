import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { Schemas } from '@/lib/api/types';

type ConflictNoticeProps = { procedure: Schemas['Procedure']; onDiscard: () => void; onKeep: () => void };

/** `procedure` is newer than the version that the draft started from. */
export function ConflictNotice({ procedure, onDiscard, onKeep }: ConflictNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="warning"
      text={t('procedures.conflict', { name: procedure.updated_by_name, version: procedure.version })}
    >
      <View className="flex-row gap-3">
        <Button
          isCompact
          variant="secondary"
          className="flex-1 !bg-card"
          label={t('procedures.loadTheirs')}
          onPress={onDiscard}
        />
        <Button
          isCompact
          variant="secondary"
          className="flex-1 !bg-card"
          label={t('procedures.keepMine')}
          onPress={onKeep}
        />
      </View>
    </Notice>
  );
}
