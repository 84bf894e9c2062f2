import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';

import { AlarmBannerLayout } from '@/components/alarms/alarm-banner';
import { ConfirmationSheet } from '@/components/shell/confirmation-sheet';
import { RealtimeProvider } from '@/providers/realtime-provider';
import { SessionTasks } from '@/providers/session-tasks';
import { useSessionStore } from '@/stores/session-store';

/** Surrounds every screen, inside the navigation container, so that sheets and tasks can navigate. */
export function NavigationLayout({ children }: PropsWithChildren): ReactNode {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const screens = (
    <BottomSheetModalProvider>
      <AlarmBannerLayout>{children}</AlarmBannerLayout>
      <ConfirmationSheet />
    </BottomSheetModalProvider>
  );

  if (!isSignedIn) return screens;
  return (
    <RealtimeProvider>
      {screens}
      <SessionTasks />
    </RealtimeProvider>
  );
}
