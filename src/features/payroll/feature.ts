import type { FeatureDefinition } from '@/features/featureDefinition';
import { openScreen } from '@/navigation/navigationRef';

import { PayRow, PayRunsRow } from './components/MoreRows';
import { NewPayRunScreen } from './NewPayRunScreen';
import { PayPeriodScreen } from './PayPeriodScreen';
import { PayRunScreen } from './PayRunScreen';
import { PayRunShiftsScreen } from './PayRunShiftsScreen';
import { PayRunsScreen } from './PayRunsScreen';
import { PayScreen } from './PayScreen';
import { UnpaidEarningsScreen } from './UnpaidEarningsScreen';

export const payrollFeature: FeatureDefinition = {
  screens: [
    { name: 'Pay', component: PayScreen, permission: 'pay.view' },
    {
      name: 'UnpaidEarnings',
      component: UnpaidEarningsScreen,
      permission: 'pay.view',
    },
    {
      name: 'PayPeriod',
      component: PayPeriodScreen,
      permission: ['pay.view', 'payroll.run'],
    },
    { name: 'PayRuns', component: PayRunsScreen, permission: 'payroll.run' },
    {
      name: 'NewPayRun',
      component: NewPayRunScreen,
      permission: 'payroll.run',
    },
    {
      name: 'PayRunShifts',
      component: PayRunShiftsScreen,
      permission: 'payroll.run',
    },
    { name: 'PayRun', component: PayRunScreen, permission: 'payroll.run' },
  ],
  moreRows: [
    {
      id: 'pay',
      group: 'work',
      order: 20,
      component: PayRow,
      permission: 'pay.view',
    },
    {
      id: 'payRuns',
      group: 'administration',
      order: 15,
      component: PayRunsRow,
      permission: 'payroll.run',
    },
  ],
  quickActions: [
    {
      id: 'runPay',
      order: 30,
      icon: 'layers',
      tone: 'warning',
      getLabel: (t) => t('payroll:runs.quickAction'),
      onPress: () => openScreen('NewPayRun'),
      permission: 'payroll.run',
    },
    {
      id: 'pay',
      order: 110,
      icon: 'credit-card',
      tone: 'warning',
      getLabel: (t) => t('payroll:pay.title'),
      onPress: () => openScreen('Pay'),
      permission: 'pay.view',
    },
  ],
  notificationTargets: [
    {
      kinds: ['pay_paid'],
      open: ({ payPeriodId }) =>
        payPeriodId
          ? openScreen('PayPeriod', { payPeriodId })
          : openScreen('Pay'),
      permission: 'pay.view',
    },
  ],
};
