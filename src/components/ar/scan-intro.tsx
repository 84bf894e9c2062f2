import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { IconTile } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';

const TIPS = [
  { name: 'markers', icon: 'qrCode' },
  { name: 'walk', icon: 'walk' },
  { name: 'sweep', icon: 'arView' },
] as const;

type ScanIntroProps = { title: string; isRescan: boolean; onStart: () => void; onOpenMarkers: () => void };

export function ScanIntro({ title, isRescan, onStart, onOpenMarkers }: ScanIntroProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      footer={<Button icon="arView" label={t('ar.scan.start')} onPress={onStart} className="flex-1" />}
    >
      <ScrollContent>
        <Text role="heading" variant="title">
          {t(isRescan ? 'ar.scan.rescanIntroTitle' : 'ar.scan.introTitle')}
        </Text>
        <Text color="muted">{t(isRescan ? 'ar.scan.rescanIntroBody' : 'ar.scan.introBody')}</Text>
        {TIPS.map(({ name, icon }) => (
          <Card key={name}>
            <CardHeader
              leading={<IconTile icon={icon} />}
              title={t(`ar.scan.tips.${name}.title`)}
              subtitle={t(`ar.scan.tips.${name}.body`)}
            />
            {name === 'markers' && (
              <Button
                isCompact
                variant="secondary"
                label={t('ar.scan.printMarkers')}
                onPress={onOpenMarkers}
              />
            )}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
