import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  ProgressBar,
  Screen,
  StackHeader,
  Text,
} from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import {
  useGetUserCountsQuery,
  type UserImport,
} from '@/services/api/generated';

import { InvitationsCard } from '../users/InvitationsCard';
import { ImportInstructions } from './ImportInstructions';
import { ImportPreview } from './ImportPreview';
import { useUserImport } from './useUserImport';

export function UserImportScreen({ navigation }: ScreenProps<'UserImport'>) {
  const { t } = useTranslation(['administration', 'common']);
  const { state, fileName, progress, chooseFile, importFile } = useUserImport();
  const header = <StackHeader title={t('import.title')} subtitle={fileName} />;

  if (progress !== null) {
    return (
      <Screen header={header}>
        <UploadProgress progress={progress} />
      </Screen>
    );
  }
  switch (state.step) {
    case 'choose':
      return (
        <Screen
          header={header}
          footer={
            <Button
              label={t('import.choose')}
              icon="upload"
              onPress={chooseFile}
              requiresConnection
            />
          }
        >
          <ImportInstructions refusalMessage={state.refusalMessage} />
        </Screen>
      );
    case 'preview':
      return (
        <ImportPreview
          header={header}
          result={state.result}
          onChooseFile={chooseFile}
          onImport={() => importFile(state.file)}
        />
      );
    case 'imported':
      return (
        <Screen
          header={header}
          footer={
            <Button
              label={t('common:actions.done')}
              variant="secondary"
              onPress={navigation.goBack}
            />
          }
        >
          <ImportResult result={state.result} />
        </Screen>
      );
  }
}

/** `progress` is from 0 to 1. At 1 the server is reading the rows. */
function UploadProgress({ progress }: { progress: number }) {
  const { t } = useTranslation('administration');
  const label =
    progress < 1
      ? t('import.uploading', { percent: Math.round(progress * 100) })
      : t('import.processing');
  return (
    <Card>
      <Text variant="cardTitle" isTabular>
        {label}
      </Text>
      <ProgressBar
        label={label}
        total={1}
        segments={[{ value: progress, tone: 'primary' }]}
      />
      <Text variant="detail" color="secondary">
        {t('import.progressHint')}
      </Text>
    </Card>
  );
}

function ImportResult({
  result: { createdCount, updatedCount },
}: {
  result: UserImport;
}) {
  const { t } = useTranslation('administration');
  const notInvitedCount = useGetUserCountsQuery().data?.notInvitedCount ?? 0;
  return (
    <>
      <EmptyState
        icon="check"
        tone="success"
        title={t('import.doneTitle')}
        message={t('import.doneMessage', { createdCount, updatedCount })}
      />
      {notInvitedCount > 0 && <InvitationsCard count={notInvitedCount} />}
    </>
  );
}
