import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  List,
  Screen,
  SegmentedControl,
  StackHeader,
  Text,
} from '@/components';
import { joinDetails } from '@/formatting';

import { LapsingCard, PendingRow } from './components/reviewRows';
import {
  formatLoadedCount,
  useLapsingCertifications,
  usePendingCertifications,
} from './hooks/useItems';

const TABS = ['pending', 'lapsing'] as const;

export function CertificationReviewScreen() {
  const { t } = useTranslation(['documents', 'common']);
  const [tab, setTab] = useState<(typeof TABS)[number]>('pending');
  const lists = {
    pending: usePendingCertifications(),
    lapsing: useLapsingCertifications(),
  };
  const options = TABS.map((value) => ({
    value,
    label: joinDetails(
      t(`review.tabs.${value}`),
      lists[value].items.length > 0 && formatLoadedCount(lists[value]),
    ),
  }));

  return (
    <Screen
      layout="fill"
      header={<StackHeader title={t('review.title')} />}
      toolbar={
        <SegmentedControl options={options} value={tab} onChange={setTab} />
      }
    >
      {tab === 'pending' && (
        <List
          query={lists.pending}
          items={lists.pending.items}
          getKey={({ id }) => id}
          renderItem={(item) => <PendingRow certification={item} />}
          empty={{
            icon: 'check-circle',
            tone: 'success',
            title: t('common:states.nothingPending'),
            message: t('review.pendingEmpty'),
          }}
        />
      )}
      {tab === 'lapsing' && (
        <List
          variant="cards"
          query={lists.lapsing}
          items={lists.lapsing.items}
          getKey={({ id }) => id}
          renderItem={(item) => <LapsingCard certification={item} />}
          header={
            lists.lapsing.items.length > 0 && (
              <Text color="secondary">{t('review.lapsingIntro')}</Text>
            )
          }
          empty={{
            icon: 'shield',
            tone: 'success',
            title: t('review.lapsingEmptyTitle'),
            message: t('review.lapsingEmpty'),
          }}
        />
      )}
    </Screen>
  );
}
