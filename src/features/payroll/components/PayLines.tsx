import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components';
import {
  formatDate,
  formatHours,
  formatMoney,
  formatRate,
  joinDetails,
} from '@/formatting';
import { useCanOpenScreen } from '@/hooks/useCanOpenScreen';
import { openScreen } from '@/navigation/navigationRef';
import type { PayLine } from '@/services/api/generated';

interface PayLinesProps {
  lines: readonly PayLine[];
  currency: string;
}

function PayLineRow({ line, currency }: { line: PayLine; currency: string }) {
  const { t } = useTranslation('payroll');
  const canOpenTimesheet = useCanOpenScreen('Timesheet');
  const isAdjustment = line.kind === 'adjustment';
  const { timesheetId } = line;
  const subtitleLines = [
    joinDetails(formatDate(line.workDate), line.role),
    t('lines.calculation', {
      hours: formatHours(line.hours),
      rate: formatRate(line.rateCents, currency),
    }),
    line.reason,
  ];
  return (
    <ListRow
      title={line.eventName}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      value={formatMoney(line.amountCents, currency)}
      badge={
        isAdjustment
          ? { label: t('lines.adjustment'), tone: 'violet' }
          : undefined
      }
      onPress={
        canOpenTimesheet
          ? () => openScreen('Timesheet', { timesheetId })
          : undefined
      }
    />
  );
}

export function PayLines({ lines, currency }: PayLinesProps) {
  const { t } = useTranslation('payroll');
  return (
    <Section title={t('lines.title')}>
      <ListGroup>
        {lines.map((line) => (
          <PayLineRow key={line.id} line={line} currency={currency} />
        ))}
      </ListGroup>
    </Section>
  );
}
