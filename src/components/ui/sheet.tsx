import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/constants/colors';
import { useBackButton } from '@/hooks/use-back-button';
import { useColors } from '@/hooks/use-colors';

import { IconButton } from './icon-button';
import { Text } from './text';

const HANDLE_HEIGHT = 24;
const NON_MODAL_HEIGHT_SHARE = 0.62;

/** Inputs read it to use the sheet's own keyboard handling. */
export const IsInSheetContext = createContext(false);

type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** False leaves the screen behind it usable, as a map needs. */
  isModal?: boolean;
  /** Reports how much of the screen it covers. */
  onHeightChange?: (height: number) => void;
}>;

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

/** A bottom sheet as tall as its content. Its children are mounted only while it is open. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  isModal = true,
  onHeightChange,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * (isModal ? 1 : NON_MODAL_HEIGHT_SHARE);
  const modal = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);

  useBackButton(onClose);
  useEffect(() => {
    const presentedModal = modal.current;
    isMounted.current = true;
    Keyboard.dismiss();
    presentedModal?.present();
    return () => {
      isMounted.current = false;
      presentedModal?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      // The closing animation of an unmounted sheet must not close the one that replaced it.
      onDismiss={() => isMounted.current && onClose()}
      maxDynamicContentSize={isModal ? undefined : maxHeight}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + 24}
      keyboardBlurBehavior="restore"
      backdropComponent={isModal ? SheetBackdrop : undefined}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: 28, ...FLOATING_SHADOW }}
      handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal={isModal}
          onLayout={({ nativeEvent }) =>
            onHeightChange?.(Math.min(nativeEvent.layout.height + HANDLE_HEIGHT, maxHeight))
          }
          className="gap-3 px-5"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="muted">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" variant="fill" label={t('common.close')} onPress={onClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
