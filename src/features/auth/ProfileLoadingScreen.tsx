import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  Logo,
  MissingDataState,
  Screen,
  Stack,
  type QueryState,
} from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionThunks';

/** Shown while there is a session but no saved profile. */
export function ProfileLoadingScreen({
  query,
}: {
  query: QueryState<unknown>;
}) {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const error = query.isFetching ? undefined : query.error;

  return (
    <Screen
      footer={
        error && (
          <Button
            variant="secondary"
            label={t('signOut.confirm')}
            onPress={() => void dispatch(signOut())}
          />
        )
      }
    >
      <MissingDataState
        error={error}
        onRetry={query.refetch}
        skeleton={
          <Stack isFlexible align="center" justify="center" gap="xl">
            <Logo />
            <ActivityIndicator aria-label={t('common:states.loading')} />
          </Stack>
        }
      />
    </Screen>
  );
}
