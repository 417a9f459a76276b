import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, FilterChips, Screen, StackHeader } from '@/components';
import { isInManagerClockInWindow } from '@/features/roster/rosterRules';
import { joinDetails, MINUTE_MS } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import { useGetEventQuery, type ShiftLine } from '@/services/api/generated';

import { MissingLineScreen } from '../components/MissingLineScreen';
import { PendingScreen } from '../components/PendingScreen';
import type { PersonPickerParams } from '../routes';
import { findLine, formatShiftTimes } from '../shiftLines';
import { useBackAction } from '../useBackAction';
import { CandidatePicker } from './CandidatePicker';

/** Returns one shift for each person that can be chosen. */
function getTargetShiftIds(
  params: PersonPickerParams,
  line: ShiftLine,
): string[] {
  switch (params.mode) {
    case 'fill':
      return line.openShiftIds;
    case 'replace':
      return [params.shiftId];
    case 'walkIn':
      // The server copies the shift when it is not open.
      return [...line.openShiftIds, ...line.shiftIds].slice(0, 1);
  }
}

const getLineKey = ({ shiftIds }: ShiftLine) => shiftIds[0] ?? '';

export function PersonPickerScreen({
  route: { params },
}: ScreenProps<'PersonPicker'>) {
  const { t } = useTranslation('staffing');
  const query = useGetEventQuery({ eventId: params.eventId });
  const nowMs = useNow(MINUTE_MS);
  // A shift id, because another walk-in can add a line and change the indexes.
  const [walkInShiftId, setWalkInShiftId] = useState('');
  const backAction = useBackAction();
  const event = query.currentData;
  const title = t(`picker.titles.${params.mode}`);
  if (!event) return <PendingScreen title={title} queries={[query]} />;

  // The window includes the end, when nothing remains of the shift to book.
  const walkInLines = event.lines.filter(
    (each) =>
      isInManagerClockInWindow(each, nowMs) && nowMs < Date.parse(each.end),
  );
  const line =
    params.mode === 'walkIn'
      ? (findLine({ lines: walkInLines }, [walkInShiftId]) ?? walkInLines[0])
      : findLine(event, [params.shiftId]);
  if (!line && params.mode !== 'walkIn')
    return <MissingLineScreen title={title} />;

  const shiftIds = line ? getTargetShiftIds(params, line) : [];
  const [firstShiftId] = shiftIds;
  if (!line || !firstShiftId) {
    return (
      <Screen header={<StackHeader title={title} subtitle={event.name} />}>
        <EmptyState
          icon="users"
          title={t(line ? 'picker.fullTitle' : 'picker.noLinesTitle')}
          message={t(line ? 'picker.fullMessage' : 'picker.noLinesMessage')}
          action={backAction}
        />
      </Screen>
    );
  }

  const describeLine = (each: ShiftLine) =>
    joinDetails(each.role, formatShiftTimes(each, event));
  return (
    <CandidatePicker
      params={params}
      shiftId={params.mode === 'walkIn' ? firstShiftId : params.shiftId}
      targetShiftIds={shiftIds}
      header={<StackHeader title={title} subtitle={describeLine(line)} />}
      filter={
        params.mode === 'walkIn' &&
        walkInLines.length > 1 && (
          <FilterChips
            value={getLineKey(line)}
            onChange={setWalkInShiftId}
            options={walkInLines.map((each) => ({
              value: getLineKey(each),
              label: describeLine(each),
            }))}
          />
        )
      }
    />
  );
}
