import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Sheet, Stack } from '@/components';

const TIPS = [
  { key: 'light', icon: 'sun', tone: 'warning' },
  { key: 'position', icon: 'smartphone', tone: 'primary' },
  { key: 'turn', icon: 'rotate-cw', tone: 'violet' },
] as const;

interface FaceHelpSheetProps {
  isOpen: boolean;
  onClose(): void;
  secondaryAction?: ReactNode;
}

export function FaceHelpSheet({
  isOpen,
  onClose,
  secondaryAction,
}: FaceHelpSheetProps) {
  const { t } = useTranslation('face');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('help.title')}>
      <Stack gap="none">
        {TIPS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`help.${key}.title`)}
            subtitle={t(`help.${key}.message`)}
          />
        ))}
      </Stack>
      <Button label={t('help.close')} onPress={onClose} />
      {secondaryAction}
    </Sheet>
  );
}
