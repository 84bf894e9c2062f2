import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FLOATING_SHADOW } from '@/constants/colors';
import { useHome } from '@/hooks/home/use-home';

const TAB_ICONS = {
  Home: 'home',
  Work: 'work',
  Alarms: 'alarm',
  Map: 'map',
  Hmi: 'gauge',
  Messages: 'message',
} as const;

type TabName = keyof typeof TAB_ICONS;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { data: home } = useHome();
  const badgeCounts: Partial<Record<TabName, number>> = {
    Alarms: home?.active_alarm_count,
    Messages: home?.unread_message_count,
  };

  return (
    <View
      className="absolute inset-x-0 items-center px-2.5"
      style={{ bottom: Math.max(insets.bottom, 12), pointerEvents: 'box-none' }}
    >
      <View
        role="tablist"
        className="w-full max-w-[520px] flex-row rounded-full border border-border bg-card px-2 py-1.5"
        style={FLOATING_SHADOW}
      >
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isSelected = index === state.index;
          const selectTab = () => {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={selectTab}
              className="min-h-[52px] flex-1 items-center justify-center gap-0.5"
            >
              <View
                className={`h-7 w-11 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
              >
                <Icon name={TAB_ICONS[name]} size={21} color={isSelected ? 'ink' : 'muted'} />
                <CountBadge count={badgeCounts[name] ?? 0} isAlert={name === 'Alarms'} />
              </View>
              <Text
                variant="micro"
                color={isSelected ? 'foreground' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
