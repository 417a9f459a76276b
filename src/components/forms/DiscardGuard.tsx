import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../sheets/ConfirmationSheet';

/** Asks before Back, a swipe or Android's back button removes a screen that has unsaved input. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  const discardInput = () => {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={discardInput}
    />
  );
}
