import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  KeyValueRow,
  ListGroup,
  ListRow,
  Section,
} from '@/components';
import { useDownload } from '@/hooks/useDownload';
import { useWrite } from '@/hooks/useWrite';

const STEPS = [
  { step: 'choose', icon: 'file-text', tone: 'primary' },
  { step: 'check', icon: 'eye', tone: 'violet' },
  { step: 'invite', icon: 'send', tone: 'success' },
] as const;

const COLUMNS = [
  'name',
  'email',
  'phone',
  'payrollId',
  'role',
  'client',
] as const;

const TEMPLATE = {
  path: '/user-imports/template',
  fileName: 'crewpin-people.xlsx',
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export function ImportInstructions({
  refusalMessage,
}: {
  refusalMessage?: string;
}) {
  const { t } = useTranslation('administration');
  const { shareFile } = useDownload();
  const shareTemplate = useWrite(() => shareFile(TEMPLATE));

  return (
    <>
      {refusalMessage !== undefined && (
        <Banner
          tone="danger"
          title={t('import.refusedTitle')}
          message={refusalMessage}
        />
      )}
      <ListGroup>
        {STEPS.map(({ step, icon, tone }) => (
          <ListRow
            key={step}
            icon={icon}
            tone={tone}
            title={t(`import.steps.${step}.title`)}
            subtitle={t(`import.steps.${step}.message`)}
          />
        ))}
      </ListGroup>
      <Section title={t('import.columnsSection')} variant="overline">
        <Card>
          {COLUMNS.map((column) => (
            <KeyValueRow
              key={column}
              label={t(`import.columns.${column}.title`)}
              value={t(`import.columns.${column}.rule`)}
            />
          ))}
          <Button
            label={t('import.template')}
            icon="download"
            variant="tinted"
            size="small"
            onPress={shareTemplate.run}
            isLoading={shareTemplate.isPending}
            requiresConnection
          />
        </Card>
      </Section>
    </>
  );
}
