import { useTranslation } from 'react-i18next';

import { Divider, KeyValueRow } from '@/components';
import { ContactIconButtons } from '@/features/contacts/ContactIconButtons';
import { PersonSummary } from '@/features/profile/components/PersonSummary';
import { formatDate, formatDateTime, toIsoDate } from '@/formatting';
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
  return (
    <ContactIconButtons
      userId={id}
      name={name}
      phone={phone}
      canMessage={status !== 'deactivated'}
    />
  );
}
