import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CorridorArtwork } from '@/components/auth/corridor-artwork';
import { JoinForm } from '@/components/auth/join-form';
import { ServerAddressForm } from '@/components/auth/server-address-form';
import { SignInForm } from '@/components/auth/sign-in-form';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { Touchable } from '@/components/ui/touchable';
import { useDirection } from '@/hooks/use-direction';
import { getServerUrl, updatePreferences, usePreferencesStore } from '@/stores/preferences-store';
import { useSessionStore } from '@/stores/session-store';

type Method = 'password' | 'invite';

export function SignInScreen({ route }: StaticScreenProps<{ method?: Method } | undefined>): ReactNode {
  const insets = useSafeAreaInsets();
  const serverUrl = usePreferencesStore(getServerUrl);

  return (
    <View className="flex-1 bg-card">
      {useIsFocused() && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={100}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <Hero />
        <View
          className="-mt-7 items-center rounded-t-[28px] bg-card px-5 pt-6"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <View className="w-full max-w-[480px] gap-4">
            {serverUrl ? (
              <AccountAccess method={route.params?.method ?? 'password'} serverUrl={serverUrl} />
            ) : (
              <ServerAddressForm />
            )}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

function Hero() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const otherLanguage = useDirection() === 'rtl' ? 'en' : 'ar';

  return (
    <ThemeScope scheme="dark" className="grow bg-background">
      <CorridorArtwork />
      <View
        className="w-full max-w-[520px] grow justify-between self-center px-6 pb-16"
        style={{ paddingTop: insets.top + 8 }}
      >
        <Button
          isCompact
          variant="plain"
          icon="language"
          className="self-end"
          label={t(`settings.languages.${otherLanguage}`)}
          onPress={() => updatePreferences({ language: otherLanguage })}
        />
        <View className="items-start gap-2">
          <BrandMark size={54} />
          <Text variant="label" color="primary" className="mt-3 tracking-[2px]">
            GAUGEWALK
          </Text>
          <Text role="heading" variant="display" style={{ fontSize: 32, lineHeight: 39 }}>
            {t('auth.tagline')}
          </Text>
        </View>
      </View>
    </ThemeScope>
  );
}

function AccountAccess({ method, serverUrl }: { method: Method; serverUrl: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = useSessionStore((state) => state.isExpired);

  return (
    <>
      <SegmentedControl
        value={method}
        onChange={(value) => navigation.navigate('SignIn', { method: value })}
        options={[
          { value: 'password', label: t('auth.signIn') },
          { value: 'invite', label: t('auth.inviteCode') },
        ]}
      />
      {isExpired && <Notice tone="warning" text={t('common.errors.session_ended')} />}
      {method === 'invite' ? <JoinForm /> : <SignInForm />}
      <View className="-mt-2">
        <View className="flex-row flex-wrap justify-between">
          <Button
            isCompact
            variant="plain"
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword')}
          />
          <Button
            isCompact
            variant="plain"
            label={t('auth.createOrganization')}
            onPress={() => navigation.navigate('Register')}
          />
        </View>
        <Touchable
          onPress={() => navigation.navigate('ServerAddress')}
          className="min-h-12 flex-row items-center justify-center gap-1.5"
        >
          <Icon name="server" size={16} color="muted" />
          <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
            {new URL(serverUrl).host}
          </Text>
          <Text variant="label" color="muted">
            {t('auth.changeServer')}
          </Text>
        </Touchable>
      </View>
    </>
  );
}
