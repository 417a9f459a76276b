import { useTranslation } from 'react-i18next';

import { Button, List, Screen, StackHeader } from '@/components';
import { formatDate } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/routes';
import { api } from '@/services/api/generated';

import { PayTotalsRow } from './components/PayTotalsRow';

export function PayRunsScreen({ navigation }: ScreenProps<'PayRuns'>) {
  const { t } = useTranslation('payroll');
  const runs = usePagedList(api.endpoints.listPayRuns, {});
  return (
    <Screen
      layout="fill"
      header={<StackHeader title={t('runs.title')} subtitle={t('beforeTax')} />}
      footer={
        <Button
          icon="plus"
          label={t('newRun.title')}
          requiresConnection
          onPress={() => navigation.navigate('NewPayRun')}
        />
      }
    >
      <List
        query={runs}
        items={runs.items}
        getKey={(run) => run.id}
        getSection={(run) => ({
          title: formatDate(run.to, 'month'),
          variant: 'overline',
        })}
        renderItem={(run) => (
          <PayTotalsRow
            totals={run}
            detail={t('people', { count: run.staffCount })}
            onPress={() => navigation.navigate('PayRun', { payRunId: run.id })}
          />
        )}
        empty={{
          icon: 'layers',
          title: t('runs.emptyTitle'),
          message: t('runs.emptyMessage'),
        }}
      />
    </Screen>
  );
}
