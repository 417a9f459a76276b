import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmationSheet,
  ListGroup,
  ListRow,
  Screen,
  StackHeader,
} from '@/components';
import type { ScreenProps } from '@/navigation/routes';

import { Introduction } from './components/Introduction';
import { useCancelSignIn } from './useCancelSignIn';

export function FaceConsentScreen({ navigation }: ScreenProps<'FaceConsent'>) {
  const { t } = useTranslation('auth');
  const cancelSignIn = useCancelSignIn();
  const [isDeclining, setIsDeclining] = useState(false);

  return (
    <Screen
      header={<StackHeader title={t('consent.title')} onBack={cancelSignIn} />}
      footer={
        <>
          <Button
            label={t('consent.agree')}
            onPress={() => navigation.navigate('FaceEnrolment')}
          />
          <Button
            variant="text"
            size="small"
            label={t('consent.decline')}
            onPress={() => setIsDeclining(true)}
          />
        </>
      }
    >
      <Introduction
        icon="smile"
        title={t('consent.heading')}
        message={t('consent.message')}
      />
      <ListGroup>
        <ListRow
          icon="camera-off"
          tone="success"
          title={t('consent.photoTitle')}
          subtitle={t('consent.photoMessage')}
        />
        <ListRow
          icon="lock"
          tone="primary"
          title={t('consent.storedTitle')}
          subtitle={t('consent.storedMessage')}
        />
        <ListRow
          icon="calendar"
          tone="violet"
          title={t('consent.retentionTitle')}
          subtitle={t('consent.retentionMessage')}
        />
      </ListGroup>
      <ConfirmationSheet
        isOpen={isDeclining}
        onClose={() => setIsDeclining(false)}
        title={t('consent.declineTitle')}
        message={t('consent.declineMessage')}
        confirmLabel={t('consent.declineConfirm')}
        onConfirm={cancelSignIn}
      />
    </Screen>
  );
}
