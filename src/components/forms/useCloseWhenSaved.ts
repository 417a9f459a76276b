import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Closes a form's screen with `close`, by default goBack.
 * A write's callback is too early for this: it runs before the render that lifts the discard guard.
 */
export function useCloseWhenSaved(isSaved: boolean, close?: () => void): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const closeScreen = useEffectEvent(close ?? (() => navigation.goBack()));

  useEffect(() => {
    if (isSaved && isFocused) closeScreen();
  }, [isFocused, isSaved]);
}
