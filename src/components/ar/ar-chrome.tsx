import { useState, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { getServices } from '@/services/registry';

export type ArBannerContent = { icon: IconName; title: string; subtitle?: string };

type ArBannerProps = ArBannerContent & { iconColor?: ColorName; onClose: () => void };

/** What to do next, at the top of a full-screen view. */
export function ArBanner({
  icon,
  title,
  subtitle,
  iconColor = 'primary',
  onClose,
}: ArBannerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="w-full self-center px-5"
      style={{ marginTop: insets.top + 12, maxWidth: MAX_CONTENT_WIDTH }}
    >
      <View className="min-h-[68px] flex-row items-center gap-3 rounded-[20px] bg-background/90 py-2 pe-1 ps-4">
        <Icon name={icon} size={32} color={iconColor} />
        <View role="status" aria-live="polite" className="flex-1">
          <Text variant="heading">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

/** The controls at the bottom of a full-screen view. */
export function ArPanel({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="w-full gap-3 self-center rounded-t-[28px] bg-card px-5 pt-4"
      style={{ paddingBottom: insets.bottom + 16, maxWidth: MAX_CONTENT_WIDTH }}
    >
      {children}
    </View>
  );
}

/** Marks the centre of the view, where `hitTest` looks. Pass it as an `overlay`. */
export function Reticle(): ReactNode {
  return (
    <View className="h-14 w-14 items-center justify-center rounded-full border-[3px] border-paper bg-ink/20">
      <View className="h-2 w-2 rounded-full bg-primary" />
    </View>
  );
}

export function TorchButton(): ReactNode {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useState(false);
  const { setTorch } = getServices().ar;

  useEffect(() => {
    if (!isOn) return;
    setTorch?.(true);
    return () => setTorch?.(false);
  }, [isOn, setTorch]);

  if (!setTorch) return null;
  return (
    <IconButton
      icon="torch"
      variant={isOn ? 'primary' : 'card'}
      label={t(isOn ? 'ar.torchOff' : 'ar.torchOn')}
      onPress={() => setIsOn(!isOn)}
    />
  );
}
