import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, type IconName } from '@/components';
import { useDownload } from '@/hooks/useDownload';
import { useWrite } from '@/hooks/useWrite';
import type { PayRun } from '@/services/api/generated';

interface ExportFormat {
  extension: 'xlsx' | 'csv';
  mimeType: string;
  icon: IconName;
}

const EXPORT_FORMATS: readonly ExportFormat[] = [
  {
    extension: 'xlsx',
    mimeType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    icon: 'grid',
  },
  { extension: 'csv', mimeType: 'text/csv', icon: 'file-text' },
];

export function ExportButton({ run }: { run: PayRun }) {
  const { t } = useTranslation('payroll');
  const [isOpen, setIsOpen] = useState(false);
  const { shareFile } = useDownload();
  const share = useWrite(({ extension, mimeType }: ExportFormat) =>
    shareFile({
      path: `/pay-runs/${run.id}/export?format=${extension}`,
      fileName: `pay-run-${run.from}-to-${run.to}.${extension}`,
      mimeType,
    }),
  );
  return (
    <>
      <Button
        icon="share"
        label={t('export.action')}
        variant={run.paidAt ? 'primary' : 'secondary'}
        isLoading={share.isPending}
        requiresConnection
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('export.title')}
        message={t('export.message')}
        actions={EXPORT_FORMATS.map((format) => ({
          icon: format.icon,
          label: t(`export.${format.extension}.label`),
          description: t(`export.${format.extension}.description`),
          requiresConnection: true,
          onPress: () => share.run(format),
        }))}
      />
    </>
  );
}
