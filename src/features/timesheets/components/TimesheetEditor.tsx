import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Card,
  DiscardGuard,
  StepperField,
  TextField,
} from '@/components';
import type { TimesheetDetail } from '@/services/api/generated';

import { useDraftForm } from '../hooks/useDraftForm';
import { useTimesheetChat } from '../hooks/useTimesheetChat';
import { BREAK_STEP_MIN } from '../timesForm';
import { calculateHours } from '../workedTime';
import { FiguresCard } from './FiguresCard';
import { TimeRows } from './TimeRows';
import { TimesheetLayout } from './TimesheetLayout';

const MAX_NOTES_LENGTH = 2000;

/** One's own draft or rejected timesheet. */
export function TimesheetEditor({ timesheet }: { timesheet: TimesheetDetail }) {
  const { t } = useTranslation(['timesheets', 'common']);
  const { form, breakMin, isDirty, save, submit, correctTimes } =
    useDraftForm(timesheet);
  const chatButton = useTimesheetChat(timesheet);
  const { maxBreakMin } = timesheet;
  const isWriting =
    save.isPending || submit.isPending || correctTimes.isPending;

  return (
    <TimesheetLayout
      timesheet={timesheet}
      secondaryAction={chatButton && <Button {...chatButton} />}
      footer={
        <ButtonRow>
          {isDirty && !submit.isOffline && (
            <Button
              label={t('common:actions.save')}
              variant="secondary"
              isDisabled={isWriting}
              isLoading={save.isPending}
              onPress={form.handleSubmit(save.run)}
            />
          )}
          <Button
            label={t(
              timesheet.status === 'rejected'
                ? 'draft.resubmit'
                : 'draft.submit',
            )}
            icon="send"
            requiresConnection
            isDisabled={isWriting}
            isLoading={submit.isPending}
            onPress={form.handleSubmit(submit.run)}
          />
        </ButtonRow>
      }
    >
      <FiguresCard
        hours={
          breakMin <= maxBreakMin
            ? calculateHours({ ...timesheet, breakMin })
            : null
        }
        rateCents={timesheet.rateCents}
        amountCents={
          breakMin === timesheet.breakMin ? timesheet.amountCents : undefined
        }
      />
      <Card>
        <StepperField
          control={form.control}
          name="breakMin"
          label={t('break')}
          unit={t('minutesUnit')}
          step={BREAK_STEP_MIN}
          max={maxBreakMin}
        />
        <TextField
          control={form.control}
          name="notes"
          label={t('notes')}
          placeholder={t('draft.notesPlaceholder')}
          isOptional
          multiline
          maxLength={MAX_NOTES_LENGTH}
        />
      </Card>
      <Card>
        <TimeRows timesheet={timesheet} />
        <Button
          label={t('correct.title')}
          icon="edit-2"
          variant="tinted"
          size="small"
          requiresConnection
          isDisabled={isWriting}
          onPress={form.handleSubmit(correctTimes.run)}
        />
      </Card>
      <DiscardGuard isDirty={isDirty && !isWriting} />
    </TimesheetLayout>
  );
}
