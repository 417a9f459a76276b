import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, SelectField } from '@/components';
import { ClientNameSheet } from '@/features/administration/clients/ClientNameSheet';
import { useCurrentUser } from '@/hooks/useSession';
import type { EventOption } from '@/services/api/generated';

import type { EventValues, ValidEventValues } from './eventValues';

interface ClientFieldProps {
  form: UseFormReturn<EventValues, unknown, ValidEventValues>;
  /** The clients, and the agency for its own events. */
  organizations: EventOption[];
}

/** Chooses an event's client, or adds one without leaving the form. */
export function ClientField({ form, organizations }: ClientFieldProps) {
  const { t } = useTranslation(['staffing', 'administration']);
  const agencyId = useCurrentUser().orgId;
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <SelectField
        control={form.control}
        name="orgId"
        label={t('details.client')}
        icon="briefcase"
        options={organizations.map(({ id, name }) => ({
          value: id,
          label: name,
          description:
            id === agencyId ? t('administration:userForm.agency') : null,
        }))}
        renderSheetHeader={(closeSheet) => (
          <Button
            variant="tinted"
            size="small"
            icon="plus"
            label={t('administration:clients.add')}
            requiresConnection
            onPress={() => {
              closeSheet();
              setIsAdding(true);
            }}
          />
        )}
      />
      {isAdding && (
        <ClientNameSheet
          onClose={() => setIsAdding(false)}
          onSaved={({ id }) =>
            form.setValue('orgId', id, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
    </>
  );
}
