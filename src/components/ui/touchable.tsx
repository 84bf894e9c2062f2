import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The base of every control: it shrinks and dims while pressed. */
export function Touchable({ className = '', ...props }: PressableProps): ReactNode {
  const pressedClass = useReducedMotion() ? 'active:opacity-70' : 'active:scale-[0.96] active:opacity-80';
  return <Pressable role="button" className={`${pressedClass} ${className}`} {...props} />;
}
