import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './icon';
import { Text } from './text';

type EmptyStateProps = { icon: IconName; title: string; body: string; action?: ReactNode };

export function EmptyState({ icon, title, body, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-fill">
        <Icon name={icon} size={34} color="muted" />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="muted" isCentered className="max-w-[320px]">
        {body}
      </Text>
      {action ? <View className="mt-3">{action}</View> : null}
    </View>
  );
}

export function NoMatches(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon="search" title={t('common.noMatchesTitle')} body={t('common.noMatchesBody')} />;
}
