import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ProgressBar,
  Row,
  Stack,
  Text,
  type IconName,
} from '@/components';

import type { UploadStatus } from '../hooks/useFileUploads';
import type { UploadingWrite } from '../hooks/useUploadingWrite';

interface UploadFooterProps {
  write: UploadingWrite;
  label: string;
  icon?: IconName;
}

/** A form's submit button. It becomes the progress during an upload, and Retry after a failure. */
export function UploadFooter({ write, label, icon }: UploadFooterProps) {
  const { t } = useTranslation();
  const { error, uploadStatus } = write;
  if (uploadStatus) {
    return (
      <UploadProgress status={uploadStatus} onCancel={write.cancelUpload} />
    );
  }
  const canRetry = error !== null && error.kind !== 'refused';
  return (
    <>
      {error && <Banner tone="danger" message={error.message} />}
      <Button
        label={canRetry ? t('actions.retry') : label}
        icon={canRetry ? 'refresh-cw' : icon}
        isLoading={write.isPending}
        requiresConnection
        onPress={write.submit}
      />
    </>
  );
}

interface UploadProgressProps {
  status: UploadStatus;
  onCancel: () => void;
}

function UploadProgress({ status, onCancel }: UploadProgressProps) {
  const { t } = useTranslation(['files', 'common']);
  const percent = Math.round(status.progress * 100);
  const label = t('upload.progress', {
    count: status.fileCount,
    position: status.fileIndex + 1,
  });
  return (
    <Row gap="lg">
      <Stack gap="sm" isFlexible>
        <Row justify="space-between" canWrap>
          <Text variant="label" aria-live="polite">
            {label}
          </Text>
          <Text variant="label" color="secondary" isTabular>
            {t('upload.percent', { percent })}
          </Text>
        </Row>
        <ProgressBar
          label={label}
          total={100}
          segments={[{ value: percent, tone: 'primary' }]}
        />
      </Stack>
      <Button
        label={t('common:actions.cancel')}
        accessibilityLabel={t('upload.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </Row>
  );
}
