import { useTranslation } from 'react-i18next';

import { Divider, IconButton, KeyValueRow, Row } from '@/components';
import { PersonSummary } from '@/features/profile/components/PersonSummary';
import { formatDate, formatDateTime, toIsoDate } from '@/formatting';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import type { User } from '@/services/api/generated';

import { getUserBadge } from './userBadge';

export function UserSummary({ user }: { user: User }) {
  const { t } = useTranslation(['administration', 'profile']);

  return (
    <PersonSummary person={user} badge={getUserBadge(user)}>
      <Divider />
      {user.email !== null && (
        <KeyValueRow label={t('profile:details.email')} value={user.email} />
      )}
      {user.formattedPhone !== null && (
        <KeyValueRow
          label={t('profile:details.phone')}
          value={user.formattedPhone}
        />
      )}
      {user.payrollId !== null && (
        <KeyValueRow
          label={t('profile:details.payrollId')}
          value={user.payrollId}
        />
      )}
      <KeyValueRow
        label={t('user.faceCheck')}
        value={t(`user.faceStates.${user.faceState}`)}
      />
      <KeyValueRow
        label={t('user.lastSignIn')}
        value={
          user.lastSignInAt
            ? formatDateTime(user.lastSignInAt)
            : t('user.neverSignedIn')
        }
      />
      <KeyValueRow
        label={t('user.added')}
        value={formatDate(toIsoDate(user.createdAt), 'year')}
      />
    </PersonSummary>
  );
}

export function ContactButtons({
  user: { id, name, phone, status },
}: {
  user: User;
}) {
  const { t } = useTranslation('administration');
  const contactActions = useFeatureEntries('contactActions');
  const callPhone = usePhoneCall();
  return (
    <Row gap="sm">
      {phone !== null && (
        <IconButton
          icon="phone"
          variant="tinted"
          label={t('user.call', { name })}
          onPress={() => callPhone(phone)}
        />
      )}
      {status !== 'deactivated' &&
        contactActions.map(({ id: actionId, component: ContactAction }) => (
          <ContactAction key={actionId} userId={id} name={name} />
        ))}
    </Row>
  );
}
