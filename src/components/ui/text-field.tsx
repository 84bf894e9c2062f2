import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInputProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { FieldProps } from '@/hooks/use-validated-form';

import { Field, getFieldBoxClass, type FieldLabels } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { TextInput } from './text-input';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KIND_PROPS = {
  text: {},
  multiline: { multiline: true, style: { minHeight: 96, paddingVertical: 14, textAlignVertical: 'top' } },
  email: { ...VERBATIM, keyboardType: 'email-address', autoComplete: 'email' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  url: { ...VERBATIM, keyboardType: 'url' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  integer: { keyboardType: 'number-pad' },
  // The iOS decimal pad has no minus sign.
  decimal: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' },
} satisfies Record<string, TextInputProps>;

type TextFieldProps = FieldLabels &
  FieldProps<string> &
  Omit<TextInputProps, 'value' | 'onChange'> & {
    kind?: keyof typeof KIND_PROPS;
    icon?: IconName;
    suffix?: string;
  };

export function TextField({
  label,
  hint,
  error,
  onChange,
  kind = 'text',
  icon,
  suffix,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password';

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        className={`${getFieldBoxClass({ hasError: Boolean(error), isFocused })} ${isPassword ? 'pe-1' : 'pe-4'}`}
      >
        {icon && <Icon name={icon} size={20} color="muted" />}
        <TextInput
          {...KIND_PROPS[kind]}
          {...inputProps}
          aria-label={label}
          secureTextEntry={isPassword && !isRevealed}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {suffix ? (
          <Text color="muted" isNumeric>
            {suffix}
          </Text>
        ) : null}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'hide' : 'show'}
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
