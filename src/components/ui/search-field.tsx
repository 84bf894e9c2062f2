import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { IsInSheetContext } from './sheet';
import { TextInput } from './text-input';

type SearchFieldProps = {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const backgroundClass = use(IsInSheetContext) ? 'bg-fill' : 'bg-card';

  return (
    <View className={`min-h-12 flex-row items-center gap-3 rounded-full ps-4 ${backgroundClass}`}>
      <Icon name="search" size={20} color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value ? (
        <IconButton variant="plain" icon="close" label={t('common.clear')} onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}
