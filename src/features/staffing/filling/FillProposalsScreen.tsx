import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Button,
  ChoiceRow,
  List,
  Screen,
  StackHeader,
  Text,
} from '@/components';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useFillShiftsMutation,
  useGetEventQuery,
  useListProposalsQuery,
  type Proposal,
} from '@/services/api/generated';

import { PendingScreen } from '../components/PendingScreen';
import { formatShiftTimes } from '../shiftLines';
import { useBackAction } from '../useBackAction';
import { formatWeekHours } from './weekHours';

export function FillProposalsScreen({
  route,
  navigation,
}: ScreenProps<'FillProposals'>) {
  const { t } = useTranslation('staffing');
  const { eventId } = route.params;
  const eventQuery = useGetEventQuery({ eventId });
  const query = useListProposalsQuery({ eventId });
  const backAction = useBackAction();
  const [fillShifts] = useFillShiftsMutation();
  // By user, because a refetch can propose the same person for another shift.
  const [declinedUserIds, setDeclinedUserIds] = useState<string[]>([]);

  const event = eventQuery.currentData;
  const proposals = query.currentData?.items;
  const shortfallCount = query.currentData?.unfilledCount ?? 0;
  const assignments = (proposals ?? [])
    .filter(({ userId }) => !declinedUserIds.includes(userId))
    .map(({ shiftId, userId }) => ({ shiftId, userId }));

  const book = useWrite(
    () => fillShifts({ eventId, assignmentBatch: { assignments } }).unwrap(),
    {
      successMessage: t('picker.booked', { count: assignments.length }),
      onSuccess: navigation.goBack,
    },
  );

  if (!event)
    return (
      <PendingScreen title={t('proposals.title')} queries={[eventQuery]} />
    );

  const renderProposal = ({ userId, userName, weekHours }: Proposal) => {
    const isAccepted = !declinedUserIds.includes(userId);
    return (
      <ChoiceRow
        leading={<Avatar name={userName} />}
        title={userName}
        subtitle={formatWeekHours(weekHours)}
        isSelected={isAccepted}
        onPress={() =>
          setDeclinedUserIds(
            isAccepted
              ? [...declinedUserIds, userId]
              : declinedUserIds.filter((id) => id !== userId),
          )
        }
      />
    );
  };
  const hasProposals = Boolean(proposals?.length);

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader title={t('proposals.title')} subtitle={event.name} />
      }
      footer={
        hasProposals && (
          <Button
            label={t('picker.book', { count: assignments.length })}
            requiresConnection
            isDisabled={assignments.length === 0}
            isLoading={book.isPending}
            onPress={book.run}
          />
        )
      }
    >
      <List
        query={query}
        items={proposals}
        getKey={({ shiftId }) => shiftId}
        getSection={(proposal) => ({
          id: `${proposal.role} ${proposal.start} ${proposal.end}`,
          title: proposal.role,
          detail: formatShiftTimes(proposal, event),
        })}
        renderItem={renderProposal}
        header={
          hasProposals && (
            <>
              <Text color="secondary">{t('proposals.message')}</Text>
              {shortfallCount > 0 && (
                <Banner
                  tone="warning"
                  message={t('proposals.shortfall', { count: shortfallCount })}
                />
              )}
            </>
          )
        }
        empty={
          shortfallCount > 0
            ? {
                icon: 'user-x',
                tone: 'warning',
                title: t('proposals.emptyTitle'),
                message: t('proposals.emptyMessage'),
                action: backAction,
              }
            : {
                icon: 'check-circle',
                tone: 'success',
                title: t('readiness.gaps.unfilled.empty'),
                action: backAction,
              }
        }
      />
    </Screen>
  );
}
