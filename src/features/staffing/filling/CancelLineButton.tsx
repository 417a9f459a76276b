import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet } from '@/components';
import { useWrite } from '@/hooks/useWrite';
import {
  useCancelShiftsMutation,
  type ShiftLine,
} from '@/services/api/generated';

import { formatLineName } from '../shiftLines';

export function CancelLineButton({
  eventId,
  line,
}: {
  eventId: string;
  line: ShiftLine;
}) {
  const { t } = useTranslation('staffing');
  const navigation = useNavigation();
  const [cancelShifts] = useCancelShiftsMutation();
  const [isOpen, setIsOpen] = useState(false);
  const cancel = useWrite(
    () =>
      cancelShifts({
        eventId,
        shiftBatch: { shiftIds: line.shiftIds },
      }).unwrap(),
    { successMessage: t('line.cancelled'), onSuccess: navigation.goBack },
  );
  return (
    <>
      <Button
        variant="text"
        tone="danger"
        label={t('line.cancel')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('line.cancelTitle', { name: formatLineName(line) })}
        message={t('line.cancelMessage')}
        confirmLabel={t('line.cancel')}
        cancelLabel={t('line.keep')}
        isDestructive
        requiresConnection
        isLoading={cancel.isPending}
        onConfirm={cancel.run}
      />
    </>
  );
}
