import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Button,
  List,
  ListRow,
  Row,
  Screen,
  StatTile,
  type EmptyStateProps,
} from '@/components';
import { formatNumber, joinDetails } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import type {
  ImportRow,
  ImportRowError,
  UserImport,
} from '@/services/api/generated';
import type { Tone } from '@/theme';

const ACTIONS: ImportRow['action'][] = ['create', 'update', 'unchanged'];
const ACTION_TONES: Record<ImportRow['action'], Tone> = {
  create: 'success',
  update: 'primary',
  unchanged: 'neutral',
};

interface ImportPreviewProps {
  header: ReactNode;
  result: UserImport;
  onChooseFile(): void;
  onImport(): void;
}

export function ImportPreview({
  header,
  result: { rows, errors },
  onChooseFile,
  onImport,
}: ImportPreviewProps) {
  const { t } = useTranslation('administration');
  const hasErrors = errors.length > 0;
  const changeCount = rows.filter((row) => row.action !== 'unchanged').length;
  const canImport = !hasErrors && changeCount > 0;
  const empty: EmptyStateProps = {
    icon: 'file-text',
    title: t('import.emptyTitle'),
    message: t('import.emptyMessage'),
  };

  return (
    <Screen
      layout="fill"
      header={header}
      footer={
        <>
          {canImport && (
            <Button
              label={t('import.confirm', { count: changeCount })}
              onPress={onImport}
              requiresConnection
            />
          )}
          <Button
            label={t('import.chooseAnother')}
            variant={canImport ? 'secondary' : 'primary'}
            onPress={onChooseFile}
            requiresConnection
          />
        </>
      }
    >
      {hasErrors ? (
        <ErrorList errors={errors} empty={empty} />
      ) : (
        <RowList rows={rows} empty={empty} />
      )}
    </Screen>
  );
}

function ErrorList({
  errors,
  empty,
}: {
  errors: ImportRowError[];
  empty: EmptyStateProps;
}) {
  const { t } = useTranslation('administration');
  const messagesByRowNumber = new Map<number, string[]>();
  for (const { rowNumber, message } of errors) {
    messagesByRowNumber.set(rowNumber, [
      ...(messagesByRowNumber.get(rowNumber) ?? []),
      message,
    ]);
  }
  return (
    <List
      items={[...messagesByRowNumber]}
      getKey={([rowNumber]) => String(rowNumber)}
      renderItem={([rowNumber, messages]) => (
        <ListRow
          icon="alert-circle"
          tone="danger"
          title={t('import.row', { rowNumber })}
          subtitle={messages.join('\n')}
        />
      )}
      header={
        <Banner
          tone="danger"
          title={t('import.errorsTitle', { count: messagesByRowNumber.size })}
          message={t('import.errorsMessage')}
        />
      }
      empty={empty}
    />
  );
}

function describeRow(row: ImportRow, agencyName: string): string {
  const lines = [
    joinDetails(row.roleName, row.orgName !== agencyName && row.orgName),
    row.email,
    joinDetails(row.formattedPhone, row.payrollId),
  ];
  return lines.filter(Boolean).join('\n');
}

function RowList({
  rows,
  empty,
}: {
  rows: ImportRow[];
  empty: EmptyStateProps;
}) {
  const { t } = useTranslation('administration');
  const { agencyName } = useCurrentUser();
  const filterRows = (action: ImportRow['action']) =>
    rows.filter((row) => row.action === action);
  return (
    <List
      items={ACTIONS.flatMap(filterRows)}
      getKey={(row) => String(row.rowNumber)}
      renderItem={(row) => (
        <ListRow
          leading={<Avatar name={row.name} />}
          title={row.name}
          subtitle={describeRow(row, agencyName)}
          badge={{
            label: t(`import.actions.${row.action}`),
            tone: ACTION_TONES[row.action],
          }}
        />
      )}
      header={
        <Row gap="sm">
          {ACTIONS.map((action) => (
            <StatTile
              key={action}
              value={formatNumber(filterRows(action).length)}
              label={t(`import.actions.${action}`)}
              tone={ACTION_TONES[action]}
            />
          ))}
        </Row>
      }
      empty={empty}
    />
  );
}
