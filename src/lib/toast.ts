import Toast from 'react-native-toast-message';

type ToastOptions = { title: string; body?: string; isError?: boolean; onPress?: () => void };

export function showToast({ title, body, isError = false, onPress }: ToastOptions): void {
  Toast.show({
    type: isError ? 'error' : 'info',
    text1: title,
    text2: body,
    visibilityTime: isError || body ? 6000 : 3000,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}
