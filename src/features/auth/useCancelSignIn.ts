import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionThunks';

/**
 * Returns a function that abandons the face step and returns to Login. While the
 * screen is focused, Android's back button calls it instead of closing the app.
 */
export function useCancelSignIn(): () => void {
  const dispatch = useAppDispatch();
  const cancelSignIn = useCallback(() => void dispatch(signOut()), [dispatch]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          cancelSignIn();
          return true;
        },
      );
      return () => subscription.remove();
    }, [cancelSignIn]),
  );

  return cancelSignIn;
}
