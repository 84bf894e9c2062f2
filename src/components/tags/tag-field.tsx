import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldLabels } from '@/components/ui/field';
import { PickerField } from '@/components/ui/picker-field';
import { SearchOptions } from '@/components/ui/search-options';
import { useTag, useTags } from '@/hooks/tags/use-tags';
import type { FieldProps } from '@/hooks/use-validated-form';
import { describeTag } from '@/lib/tag-values';

export function TagField({ value, onChange, ...labels }: FieldLabels & FieldProps<string | null>): ReactNode {
  'use no memo'; // React Compiler does not compile a component that passes a hook.
  const { t } = useTranslation();
  const { data: selectedTag } = useTag(value);

  return (
    <PickerField {...labels} summary={selectedTag && describeTag(selectedTag)}>
      {(closeSheet) => (
        <SearchOptions
          useItems={useTags}
          describeItem={(tag) => ({ label: tag.name, description: tag.device_name })}
          selectedId={value}
          emptyText={t('tags.emptyTagsBody')}
          onSelect={(tag) => {
            onChange(tag.id);
            closeSheet();
          }}
        />
      )}
    </PickerField>
  );
}
