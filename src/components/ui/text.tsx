import type { ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import { useDirection } from '@/hooks/use-direction';

const VARIANT_CLASSES = {
  display: 'text-[38px] font-extrabold leading-[46px]',
  title: 'text-[25px] font-extrabold leading-[32px]',
  heading: 'text-[17px] font-bold leading-[23px]',
  strong: 'text-[15px] font-bold leading-[21px]',
  body: 'text-[15px] leading-[21px]',
  label: 'text-[13px] font-semibold leading-[18px]',
  caption: 'text-[13px] leading-[18px]',
  micro: 'text-[11px] font-bold leading-[15px]',
};

// Phones mirror `left` in a right-to-left layout; a browser's default already is the start edge.
const START_ALIGNMENT = Platform.OS === 'web' ? undefined : 'left';

export type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  isCentered?: boolean;
  /** Tabular figures, always written left to right. */
  isNumeric?: boolean;
};

export function Text({
  variant = 'body',
  color = 'foreground',
  isCentered = false,
  isNumeric = false,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const direction = useDirection();

  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[
        {
          color: colors[color],
          textAlign: isCentered ? 'center' : START_ALIGNMENT,
          writingDirection: isNumeric ? 'ltr' : direction,
          fontVariant: isNumeric ? ['tabular-nums'] : undefined,
        },
        style,
      ]}
      {...props}
    />
  );
}
