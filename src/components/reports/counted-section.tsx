import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

type CountedSectionProps = PropsWithChildren<{ title: string; count: number; emptyText: string }>;

/** A section that lists the first of `count` rows, and says how many it leaves out. */
export function CountedSection({ title, count, emptyText, children }: CountedSectionProps): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = count - Children.count(children);

  return (
    <Section title={count ? `${title} · ${count}` : title}>
      {children}
      {count === 0 && <Text color="muted">{emptyText}</Text>}
      {hiddenCount > 0 && <Text color="muted">{t('handover.more', { count: hiddenCount })}</Text>}
    </Section>
  );
}
