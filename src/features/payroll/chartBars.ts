import { formatDate, formatDateRange, formatMoney } from '@/formatting';
import { i18n } from '@/locales/i18n';
import type { PaySummary } from '@/services/api/generated';

const MAX_BAR_COUNT = 6;

export interface ChartBar {
  id: string;
  label: string;
  accessibilityLabel: string;
  amountCents: number;
  isPaid: boolean;
}

function buildPaidBars(periods: PaySummary['recentPeriods']): ChartBar[] {
  return periods.map((period, index) => {
    const previousPeriod = periods[index - 1];
    const isSameMonth =
      previousPeriod !== undefined &&
      formatDate(previousPeriod.from, 'month') ===
        formatDate(period.from, 'month');
    return {
      id: period.id,
      label: formatDate(period.from, isSameMonth ? 'dayOnly' : 'short'),
      accessibilityLabel: i18n.t('payroll:chart.paidBar', {
        dates: formatDateRange(period.from, period.to),
        amount: formatMoney(period.grossCents, period.currency),
      }),
      amountCents: period.grossCents,
      isPaid: true,
    };
  });
}

/** The latest paid periods, oldest first, followed by the unpaid earnings if there are any. */
export function buildChartBars(summary: PaySummary): ChartBar[] {
  const { unpaidCents, currency, recentPeriods } = summary;
  const hasUnpaidBar = unpaidCents > 0;
  const paidBarCount = hasUnpaidBar ? MAX_BAR_COUNT - 1 : MAX_BAR_COUNT;
  const bars = buildPaidBars(recentPeriods.slice(0, paidBarCount).reverse());
  if (!hasUnpaidBar) return bars;
  return [
    ...bars,
    {
      id: 'unpaid',
      label: i18n.t('payroll:chart.unpaid'),
      accessibilityLabel: i18n.t('payroll:chart.unpaidBar', {
        amount: formatMoney(unpaidCents, currency),
      }),
      amountCents: unpaidCents,
      isPaid: false,
    },
  ];
}
