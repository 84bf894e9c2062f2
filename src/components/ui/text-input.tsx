import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ReactNode } from 'react';
import { Platform, TextInput as NativeTextInput, type TextInputProps } from 'react-native';

import { ColorSchemeContext, useColors } from '@/hooks/use-colors';
import { useDirection } from '@/hooks/use-direction';

import { IsInSheetContext } from './sheet';

/** An unframed input in the theme's colours. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  const scheme = use(ColorSchemeContext);
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  // The sheet's input moves the sheet above the keyboard, through an API that browsers lack.
  const Input = use(IsInSheetContext) && Platform.OS !== 'web' ? BottomSheetTextInput : NativeTextInput;

  return (
    <Input
      placeholderTextColor={colors.muted}
      keyboardAppearance={scheme}
      style={[
        { flex: 1, minWidth: 0, alignSelf: 'stretch', fontSize: 16, color: colors.foreground, textAlign },
        { outlineStyle: 'solid', outlineWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
