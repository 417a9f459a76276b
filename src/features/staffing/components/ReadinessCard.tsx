import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconText, ListRow, ProgressBar, Text } from '@/components';
import { useHasPermission } from '@/hooks/useSession';
import type { Event } from '@/services/api/generated';

import { getReadinessProgress } from '../eventProgress';
import { GAP_KINDS, GAPS, type GapKind } from '../eventRules';
import { FillAutomaticallyButton } from './FillAutomaticallyButton';

export function ReadinessCard({ event }: { event: Event }) {
  const { t } = useTranslation('staffing');
  const navigation = useNavigation();
  const canManage = useHasPermission('shifts.manage');
  const gapKinds = GAP_KINDS.filter((kind) => event.gapCounts[kind] > 0);
  const summary = t('readiness.summary', {
    count: event.slotCount,
    ready: event.readyCount,
  });
  const openGap = (gap: GapKind) =>
    navigation.navigate('Readiness', { eventId: event.id, gap });

  return (
    <Card>
      <Text role="heading" variant="section" isTabular>
        {summary}
      </Text>
      <ProgressBar
        label={summary}
        total={event.slotCount}
        segments={getReadinessProgress(event).segments}
      />
      {gapKinds.length === 0 ? (
        <IconText icon="check-circle" color="success">
          {t('readiness.allReady')}
        </IconText>
      ) : (
        <View>
          {gapKinds.map((gap) => (
            <ListRow
              key={gap}
              icon={GAPS[gap].icon}
              tone={GAPS[gap].tone}
              title={t(`card.badges.${gap}`, { count: event.gapCounts[gap] })}
              subtitle={canManage ? t(`readiness.gaps.${gap}.fix`) : null}
              onPress={canManage ? () => openGap(gap) : undefined}
            />
          ))}
        </View>
      )}
      {canManage && event.gapCounts.unfilled > 0 && (
        <FillAutomaticallyButton eventId={event.id} />
      )}
    </Card>
  );
}
