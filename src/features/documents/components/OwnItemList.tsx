import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconText,
  List,
  Screen,
  Stack,
  StackHeader,
  type IconName,
} from '@/components';
import type { PickedFile } from '@/device';
import { FileSourceSheet } from '@/features/files/components/FileSourceSheet';

import type { useCertifications, useDocuments } from '../hooks/useItems';
import { listProblemItems, sortProblemsFirst, type Item } from '../items';
import { ItemRow } from './ItemRow';

interface OwnItemListProps {
  kind: 'certifications' | 'documents';
  icon: IconName;
  list: ReturnType<typeof useCertifications | typeof useDocuments>;
  onPickFile: (file: PickedFile) => void;
}

/** The screen that lists the user's certifications or documents, and starts adding one. */
export function OwnItemList({
  kind,
  icon,
  list,
  onPickFile,
}: OwnItemListProps) {
  const { t } = useTranslation('documents');
  const [isSourceOpen, setIsSourceOpen] = useState(false);
  const problemItems = listProblemItems(list.items);

  const getSection = (item: Item) => ({
    title: t(problemItems.includes(item) ? 'list.problems' : 'list.onFile'),
    variant: 'overline' as const,
  });

  return (
    <Screen
      layout="fill"
      header={<StackHeader title={t(`${kind}.title`)} />}
      footer={
        <Button
          label={t(`${kind}.add`)}
          icon="plus"
          requiresConnection
          onPress={() => setIsSourceOpen(true)}
        />
      }
    >
      <List
        query={list}
        items={sortProblemsFirst(list.items)}
        getKey={(item) => item.id}
        getSection={getSection}
        renderItem={(item) => <ItemRow item={item} />}
        empty={{
          icon,
          title: t(`${kind}.emptyTitle`),
          message: t(`${kind}.emptyMessage`),
        }}
        footer={
          list.items.length > 0 && (
            <Stack gap="sm">
              <IconText icon="bell" variant="detail" color="secondary">
                {t('list.reminders')}
              </IconText>
              <IconText icon="lock" variant="detail" color="secondary">
                {t('list.privacy')}
              </IconText>
            </Stack>
          )
        }
      />
      <FileSourceSheet
        isOpen={isSourceOpen}
        onClose={() => setIsSourceOpen(false)}
        title={t(`${kind}.add`)}
        message={t('form.photoAdvice')}
        onPick={onPickFile}
      />
    </Screen>
  );
}
