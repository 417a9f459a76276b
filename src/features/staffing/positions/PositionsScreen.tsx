import { useTranslation } from 'react-i18next';

import { IconButton, List, ListRow, Screen, StackHeader } from '@/components';
import { formatRate } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { api } from '@/services/api/generated';

export function PositionsScreen({ navigation }: ScreenProps<'Positions'>) {
  const { t } = useTranslation('staffing');
  const { currency } = useCurrentUser();
  const positions = usePagedList(api.endpoints.listPositions, {});
  const createAction = {
    label: t('positions.new'),
    requiresConnection: true,
    onPress: () => navigation.navigate('PositionForm'),
  };

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t('positions.title')}
          actions={
            <IconButton icon="plus" variant="filled" {...createAction} />
          }
        />
      }
    >
      <List
        query={positions}
        items={positions.items}
        getKey={({ id }) => id}
        renderItem={(position) => (
          <ListRow
            icon="briefcase"
            tone="violet"
            title={position.name}
            subtitle={
              position.isOpenToAll
                ? t('positions.everyone')
                : t('positions.memberCount', { count: position.memberCount })
            }
            value={formatRate(position.defaultRateCents, currency)}
            onPress={() =>
              navigation.navigate('PositionForm', { positionId: position.id })
            }
          />
        )}
        empty={{
          icon: 'briefcase',
          title: t('positions.emptyTitle'),
          message: t('positions.emptyMessage'),
          action: createAction,
        }}
      />
    </Screen>
  );
}
