import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FLOATING_SHADOW } from '@/constants/colors';

function renderToast({ type, text1, text2, onPress, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  const infoIcon = text2 ? 'bell' : 'checkCircle';
  return (
    <View role="alert" className="w-full max-w-[520px] px-4">
      <Touchable
        onPress={onPress}
        className="min-h-14 flex-row items-center gap-3 rounded-card bg-foreground px-4 py-3"
        style={FLOATING_SHADOW}
      >
        <Icon name={type === 'error' ? 'error' : infoIcon} color="background" />
        <View className="flex-1">
          <Text variant="strong" color="background">
            {text1}
          </Text>
          {text2 ? (
            <Text variant="caption" color="background">
              {text2}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </View>
  );
}

const TOAST_CONFIG = { info: renderToast, error: renderToast, success: renderToast };

export function ToastHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} position="top" topOffset={useSafeAreaInsets().top + 8} />;
}
