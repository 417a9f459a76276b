import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  ConfirmationSheet,
  Screen,
  SkeletonList,
  StackHeader,
} from '@/components';
import { UploadFooter } from '@/features/files/components/UploadFooter';
import { useUploadingWrite } from '@/features/files/hooks/useUploadingWrite';
import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { useCreateIncidentMutation } from '@/services/api/generated';
import { spacing } from '@/theme';

import { PhotosField } from './components/PhotosField';
import { ReportFields } from './components/ReportFields';
import { createDraft, deleteDraft, type IncidentDraft } from './draft';
import { useDraftAutosave } from './hooks/useDraftAutosave';
import { useStoredDraft } from './hooks/useStoredDraft';
import { incidentSchema, type IncidentValues } from './schema';

export function IncidentFormScreen({
  route,
  navigation,
}: ScreenProps<'IncidentForm'>) {
  const { t } = useTranslation('incidents');
  const storedDraft = useStoredDraft();
  const [newDraft, setNewDraft] = useState(() =>
    createDraft(route.params?.eventId),
  );
  const [discardedId, setDiscardedId] = useState<string>();

  if (storedDraft === undefined) {
    return (
      <Screen header={<StackHeader title={t('report')} />}>
        <SkeletonList />
      </Screen>
    );
  }

  const isRestored = storedDraft !== null && storedDraft.id !== discardedId;
  const draft = isRestored ? storedDraft : newDraft;

  function discardDraft(): void {
    setDiscardedId(draft.id);
    setNewDraft(createDraft(route.params?.eventId));
  }

  return (
    <IncidentForm
      key={draft.id}
      draft={draft}
      onDiscard={isRestored ? discardDraft : undefined}
      onSent={(incidentId) => navigation.replace('Incident', { incidentId })}
    />
  );
}

interface IncidentFormProps {
  draft: IncidentDraft;
  /** Set when the draft was restored from the phone. */
  onDiscard: (() => void) | undefined;
  onSent: (incidentId: string) => void;
}

function IncidentForm({ draft, onDiscard, onSent }: IncidentFormProps) {
  const { t } = useTranslation('incidents');
  const user = useCurrentUser();
  const [createIncident] = useCreateIncidentMutation();
  const [photos, setPhotos] = useState(draft.photos);
  const form = useForm<IncidentValues>({
    resolver: yupResolver(incidentSchema),
    defaultValues: draft.values,
  });
  const autosave = useDraftAutosave(draft.id, form.control, photos);

  const write = useUploadingWrite({
    form,
    files: photos,
    async save(values, photoRefs) {
      const incident = await createIncident({
        incidentCreate: { id: draft.id, ...values, photoRefs },
      }).unwrap();
      await deleteDraft(user.id);
      return incident;
    },
    successMessage: t('form.sent'),
    onSuccess: (incident) => onSent(incident.id),
  });

  return (
    <Screen
      header={<StackHeader title={t('report')} subtitle={t('form.autosave')} />}
      contentStyle={{ gap: spacing.lg }}
      footer={<UploadFooter write={write} label={t('form.send')} icon="send" />}
    >
      {autosave.hasFailed && (
        <Banner tone="danger" message={t('form.autosaveFailed')} />
      )}
      {onDiscard && <RestoredDraftNotice onDiscard={onDiscard} />}
      <ReportFields form={form} />
      <PhotosField
        photos={photos}
        onChange={setPhotos}
        isDisabled={write.isPending}
      />
    </Screen>
  );
}

function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation('incidents');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        icon="edit-3"
        message={t('draft.restored')}
        action={{
          label: t('draft.startAgain'),
          onPress: () => setIsConfirming(true),
        }}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage')}
        confirmLabel={t('draft.discard')}
        isDestructive
        onConfirm={onDiscard}
      />
    </>
  );
}
