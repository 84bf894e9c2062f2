import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** For data that other screens change without knowing of it. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => unknown): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
