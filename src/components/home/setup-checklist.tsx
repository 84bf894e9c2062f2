import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardHeader, Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/status-pill';
import type { Schemas } from '@/lib/api/types';

/** A new admin's first steps. It disappears once they are all done. */
export function SetupChecklist({ setup }: { setup: Schemas['SetupProgress'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = [
    { name: 'has_source', icon: 'source', openStep: () => navigation.navigate('Sources') },
    { name: 'has_tag', icon: 'sensor', openStep: () => navigation.navigate('Sources') },
    { name: 'has_alarm', icon: 'alarm', openStep: () => navigation.navigate('AlarmEditor', {}) },
    { name: 'has_teammate', icon: 'invite', openStep: () => navigation.navigate('Invite') },
  ] as const;

  if (steps.every(({ name }) => setup[name])) return null;
  return (
    <Section title={t('home.setupTitle')}>
      <Card>
        {steps.map(({ name, icon, openStep }) => (
          <CardHeader
            key={name}
            leading={setup[name] ? <IconTile icon="check" tone="success" /> : <IconTile icon={icon} />}
            title={t(`home.setup.${name}.title`)}
            subtitle={setup[name] ? t('common.done') : t(`home.setup.${name}.body`)}
            trailing={<Icon name="forward" size={18} color="muted" />}
            onPress={openStep}
          />
        ))}
      </Card>
    </Section>
  );
}
