import type { BadgeProps } from '@/components';
import {
  countDaysBetween,
  formatDate,
  joinDetails,
  toIsoDate,
  type IsoDate,
} from '@/formatting';
import { i18n } from '@/locales/i18n';
import type { TrainingAssignment } from '@/services/api/generated';
import type { Tone } from '@/theme';

const DUE_SOON_DAY_COUNT = 7;

type AssignmentStatus = 'completed' | 'overdue' | 'dueSoon' | 'open';

export const STATUS_TONES: Record<AssignmentStatus, Tone> = {
  completed: 'success',
  overdue: 'danger',
  dueSoon: 'warning',
  open: 'violet',
};

export function getAssignmentStatus(
  { status, dueDate }: Pick<TrainingAssignment, 'status' | 'dueDate'>,
  today: IsoDate,
): AssignmentStatus {
  if (status === 'completed') return 'completed';
  const daysLeft = countDaysBetween(today, dueDate);
  if (daysLeft < 0) return 'overdue';
  return daysLeft <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'open';
}

export function formatScore(score: number): string {
  return i18n.t('training:score', { score });
}

/** The score of a completed quiz, or a warning about the due date. */
export function getAssignmentBadge(
  assignment: TrainingAssignment,
  today: IsoDate,
): BadgeProps | undefined {
  const status = getAssignmentStatus(assignment, today);
  if (status === 'open') return undefined;
  const { score, questionCount } = assignment;
  return {
    tone: STATUS_TONES[status],
    label:
      score !== null && questionCount > 0
        ? formatScore(score)
        : i18n.t(`training:status.${status}`),
  };
}

/** "Completed 4 Jan", or "Due 15 Jan · last score 33%". */
export function describeAssignment(assignment: TrainingAssignment): string {
  const { completedAt, dueDate, lastScore } = assignment;
  if (completedAt) {
    return i18n.t('training:completedOn', {
      date: formatDate(toIsoDate(completedAt), 'short'),
    });
  }
  return joinDetails(
    i18n.t('training:dueOn', { date: formatDate(dueDate, 'short') }),
    lastScore !== null && i18n.t('training:lastScore', { score: lastScore }),
  );
}

export function describeQuestions({
  questionCount,
  passMark,
}: Pick<TrainingAssignment, 'questionCount' | 'passMark'>): string {
  return questionCount === 0
    ? i18n.t('training:noQuestions')
    : i18n.t('training:questionsAndPassMark', {
        count: questionCount,
        passMark,
      });
}
