import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  KeyValueRow,
  List,
  ListRow,
  Screen,
  Sheet,
  Stack,
  StackHeader,
  Text,
} from '@/components';
import { formatDateTime, formatTime, joinDetails } from '@/formatting';
import { usePagedList } from '@/hooks/usePagedList';
import { useWrite } from '@/hooks/useWrite';
import { api, type ErrorReport } from '@/services/api/generated';

import { useDaySection } from './useDaySection';

export function ErrorReportsScreen() {
  const { t } = useTranslation('administration');
  const reports = usePagedList(api.endpoints.listErrorReports, {});
  const getSection = useDaySection();
  const [openReport, setOpenReport] = useState<ErrorReport | null>(null);

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t('errors.title')}
          subtitle={t('errors.retention')}
        />
      }
    >
      <List
        query={reports}
        items={reports.items}
        getKey={(report) => report.id}
        getSection={getSection}
        renderItem={(report) => (
          <ListRow
            icon="alert-triangle"
            tone="danger"
            title={report.message}
            subtitle={joinDetails(
              formatTime(report.at),
              report.screen,
              report.userName,
            )}
            numberOfLines={2}
            onPress={() => setOpenReport(report)}
          />
        )}
        empty={{
          icon: 'check-circle',
          tone: 'success',
          title: t('errors.emptyTitle'),
          message: t('errors.emptyMessage'),
        }}
      />
      {openReport && (
        <ErrorReportSheet
          report={openReport}
          onClose={() => setOpenReport(null)}
        />
      )}
    </Screen>
  );
}

function ErrorReportSheet({
  report,
  onClose,
}: {
  report: ErrorReport;
  onClose(): void;
}) {
  const { t } = useTranslation('administration');
  const { message, screen, appVersion, at, stack } = report;
  // The copy is for the app's developers, so it leaves out who the user was.
  const copy = useWrite(
    () =>
      setStringAsync(
        [message, joinDetails(screen, appVersion, at), stack].join('\n'),
      ),
    {
      successMessage: t('errors.copied'),
    },
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('errors.report')}
      message={message}
    >
      <Stack>
        <KeyValueRow label={t('errors.time')} value={formatDateTime(at)} />
        <KeyValueRow
          label={t('errors.user')}
          value={report.userName ?? t('errors.signedOut')}
        />
        <KeyValueRow label={t('errors.screen')} value={screen} />
        <KeyValueRow label={t('errors.appVersion')} value={appVersion} />
      </Stack>
      <Button
        label={t('errors.copy')}
        icon="copy"
        variant="tinted"
        onPress={copy.run}
      />
      {stack !== '' && (
        <Card>
          <Text variant="caption" color="secondary" selectable>
            {stack}
          </Text>
        </Card>
      )}
    </Sheet>
  );
}
