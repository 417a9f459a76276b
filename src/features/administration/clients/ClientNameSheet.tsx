import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import {
  useCreateOrganizationMutation,
  useUpdateOrganizationMutation,
  type Organization,
  type OrganizationRequest,
} from '@/services/api/generated';

import { clientSchema } from '../schemas';

interface ClientNameSheetProps {
  /** The client to rename. Without one, the sheet adds a client. */
  client?: Organization;
  onClose(): void;
  onSaved?(client: Organization): void;
}

/** Open for as long as it is mounted. */
export function ClientNameSheet({
  client,
  onClose,
  onSaved,
}: ClientNameSheetProps) {
  const { t } = useTranslation(['administration', 'common']);
  const [createOrganization] = useCreateOrganizationMutation();
  const [updateOrganization] = useUpdateOrganizationMutation();
  const form = useForm({
    resolver: yupResolver(clientSchema),
    defaultValues: { name: client?.name ?? '' },
  });
  const save = useWrite(
    (organizationRequest: OrganizationRequest) =>
      client
        ? updateOrganization({ orgId: client.id, organizationRequest }).unwrap()
        : createOrganization({ organizationRequest }).unwrap(),
    {
      form,
      successMessage: t('clients.saved'),
      onSuccess: (savedClient) => {
        onClose();
        onSaved?.(savedClient);
      },
    },
  );
  const submit = () => void form.handleSubmit(save.run)();

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(client ? 'clients.rename' : 'clients.add')}
      isLocked={form.formState.isDirty}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('clients.name')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button
        label={t('common:actions.save')}
        onPress={submit}
        isLoading={save.isPending}
        requiresConnection
      />
    </Sheet>
  );
}
