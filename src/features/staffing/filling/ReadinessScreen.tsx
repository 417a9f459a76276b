import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  FilterChips,
  List,
  ListRow,
  Screen,
  StackHeader,
} from '@/components';
import { joinDetails } from '@/formatting';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useGetEventQuery,
  useListReadinessGapsQuery,
  useRemindUnconfirmedWorkersMutation,
  type ReadinessItem,
} from '@/services/api/generated';

import { FillAutomaticallyButton } from '../components/FillAutomaticallyButton';
import { PendingScreen } from '../components/PendingScreen';
import { GAP_KINDS, GAPS } from '../eventRules';
import { formatLineName, formatShiftTimes } from '../shiftLines';
import { useBackAction } from '../useBackAction';
import { AssigneeSheet, type Assignee } from './AssigneeSheet';

export function ReadinessScreen({
  route,
  navigation,
}: ScreenProps<'Readiness'>) {
  const { t } = useTranslation('staffing');
  const { eventId, gap } = route.params;
  const eventQuery = useGetEventQuery({ eventId });
  const query = useListReadinessGapsQuery({ eventId });
  const [assignee, setAssignee] = useState<Assignee | null>(null);
  const backAction = useBackAction();
  const event = eventQuery.currentData;
  if (!event)
    return (
      <PendingScreen title={t('readiness.title')} queries={[eventQuery]} />
    );

  // An unfilled line is one row, represented by its first open shift.
  const openCountByShiftId = new Map(
    event.lines.map(({ openShiftIds }) => [
      openShiftIds[0],
      openShiftIds.length,
    ]),
  );
  const items = query.currentData?.items.filter(
    (item) =>
      item.gap === GAPS[gap].gap &&
      (gap !== 'unfilled' || openCountByShiftId.has(item.shiftId)),
  );

  const renderItem = (item: ReadinessItem) => {
    const { shiftId, role, userId, userName: name, phone, reason } = item;
    const times = formatShiftTimes(item, event);
    if (userId === null || name === null) {
      return (
        <ListRow
          icon="user-plus"
          tone="danger"
          title={formatLineName({
            role,
            shiftCount: openCountByShiftId.get(shiftId) ?? 1,
          })}
          subtitle={times}
          onPress={() =>
            navigation.navigate('PersonPicker', {
              eventId,
              mode: 'fill',
              shiftId,
            })
          }
        />
      );
    }
    const detail = joinDetails(role, reason ? t(`reasons.${reason}`) : times);
    const hasNeverSignedIn = gap === 'neverSignedIn';
    return (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={detail}
        onPress={() =>
          setAssignee({
            shiftId,
            userId,
            name,
            phone,
            detail,
            hasNeverSignedIn,
          })
        }
      />
    );
  };

  const footers = {
    unfilled: <FillAutomaticallyButton eventId={eventId} />,
    noShow: null,
    ineligible: null,
    neverSignedIn: null,
    unconfirmed: <RemindButton eventId={eventId} />,
  };

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t('readiness.summary', {
            count: event.slotCount,
            ready: event.readyCount,
          })}
          subtitle={event.name}
        />
      }
      toolbar={
        <FilterChips
          value={gap}
          onChange={(nextGap) => navigation.setParams({ gap: nextGap })}
          options={GAP_KINDS.filter(
            (kind) => kind === gap || event.gapCounts[kind] > 0,
          ).map((kind) => ({
            value: kind,
            label: t('readiness.filter', {
              label: t(`readiness.gaps.${kind}.label`),
              count: event.gapCounts[kind],
            }),
          }))}
        />
      }
      footer={event.gapCounts[gap] > 0 && footers[gap]}
    >
      <List
        query={query}
        items={items}
        getKey={({ shiftId }) => shiftId}
        renderItem={renderItem}
        empty={{
          icon: 'check-circle',
          tone: 'success',
          title: t(`readiness.gaps.${gap}.empty`),
          action: backAction,
        }}
      />
      <AssigneeSheet
        eventId={eventId}
        assignee={assignee}
        onClose={() => setAssignee(null)}
      />
    </Screen>
  );
}

function RemindButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation('staffing');
  const [remindWorkers] = useRemindUnconfirmedWorkersMutation();
  const remind = useWrite(() => remindWorkers({ eventId }).unwrap(), {
    successMessage: ({ remindedCount }) =>
      t('readiness.reminded', { count: remindedCount }),
  });
  return (
    <Button
      icon="bell"
      label={t('readiness.remind')}
      requiresConnection
      isLoading={remind.isPending}
      onPress={remind.run}
    />
  );
}
