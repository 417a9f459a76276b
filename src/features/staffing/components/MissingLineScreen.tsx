import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, StackHeader } from '@/components';

import { useBackAction } from '../useBackAction';

/** Shown when someone else has cancelled the line that a screen was opened for. */
export function MissingLineScreen({ title }: { title: string }) {
  const { t } = useTranslation('staffing');
  const backAction = useBackAction();
  return (
    <Screen header={<StackHeader title={title} />}>
      <EmptyState
        icon="x-circle"
        tone="neutral"
        title={t('lines.goneTitle')}
        message={t('lines.goneMessage')}
        action={backAction}
      />
    </Screen>
  );
}
