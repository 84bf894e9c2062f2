import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, MAX_CONTENT_WIDTH } from '@/constants/layout';
import { HasFooterContext, useContentPadding, useIsTabScreen } from '@/hooks/use-content-padding';

import { IconButton } from './icon-button';
import { OfflineBanner } from './offline-banner';
import { Text } from './text';

// The footer's height plus the room for a field's error text.
const FOCUSED_FIELD_MARGIN = 120;

export type ScreenProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the title bar. */
  actions?: ReactNode;
  /** Replaces the title bar. */
  header?: ReactNode;
  /** Fixed below the title bar: a segmented control or a search field. */
  toolbar?: ReactNode;
  /** The main action, in a row that stays above the keyboard. */
  footer?: ReactNode;
  /** Replaces the offline banner. */
  banner?: ReactNode;
}>;

/** The frame of a screen. Its child is a `ScrollContent`, a list, or a `QueryState` around one. */
export function Screen({
  title,
  subtitle,
  actions,
  header,
  toolbar,
  footer,
  banner,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View className="flex-1 items-center bg-background" style={safeArea}>
      <View className="w-full flex-1" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        <View className="gap-3 px-5 pb-2 pt-3">
          {header ?? <TitleBar title={title} subtitle={subtitle} actions={actions} />}
          {toolbar}
          {banner ?? <OfflineBanner />}
        </View>
        <HasFooterContext value={Boolean(footer)}>
          <View className="flex-1">{children}</View>
        </HasFooterContext>
        {footer ? (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <View
              className="flex-row gap-3 bg-background px-5 pt-3"
              style={{ paddingBottom: insets.bottom + 16 }}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

function TitleBar({ title, subtitle, actions }: Pick<ScreenProps, 'title' | 'subtitle' | 'actions'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();

  return (
    <View className="min-h-12 flex-row items-center gap-2">
      {!isTabScreen && (
        <IconButton icon="back" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      <View className="flex-1">
        <Text
          role="heading"
          variant={isTabScreen ? 'title' : 'heading'}
          isCentered={!isTabScreen}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" isCentered={!isTabScreen} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-12 flex-row justify-end gap-2">{actions}</View>
    </View>
  );
}

export function ScrollContent({ gap = CARD_GAP, children }: PropsWithChildren<{ gap?: number }>): ReactNode {
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, gap, flexGrow: 1 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
