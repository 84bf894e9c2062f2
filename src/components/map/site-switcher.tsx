import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { OptionList } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { useSites } from '@/hooks/sites/use-sites';
import type { Schemas } from '@/lib/api/types';

type SiteSwitcherProps = { site: Schemas['Site']; onChange: (siteId: string) => void };

/** Renders nothing while the organization has one site. */
export function SiteSwitcher({ site, onChange }: SiteSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const { data: sites = [] } = useSites();
  const [isOpen, setIsOpen] = useState(false);

  if (sites.length < 2) return null;
  return (
    <>
      <Chip icon="layers" label={site.name} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('map.chooseSite')}>
        <OptionList
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValues={[site.id]}
          onSelect={(siteId) => {
            setIsOpen(false);
            onChange(siteId);
          }}
        />
      </Sheet>
    </>
  );
}
