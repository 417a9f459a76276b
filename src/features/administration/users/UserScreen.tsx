import { useTranslation } from 'react-i18next';

import {
  Banner,
  getVisibleData,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  Section,
  SkeletonSummary,
  StackHeader,
} from '@/components';
import { useCanOpenScreen } from '@/hooks/useCanOpenScreen';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/routes';
import { useGetUserQuery, type User } from '@/services/api/generated';

import {
  FaceExemptionRow,
  InvitationRow,
  ResetFaceRow,
  ResetPasswordRow,
  StatusRow,
} from './accountRows';
import { RoleRow } from './RoleRow';
import { ContactButtons, UserSummary } from './UserSummary';

export function UserScreen({ navigation, route }: ScreenProps<'User'>) {
  const { t } = useTranslation('administration');
  const { userId } = route.params;
  const query = useGetUserQuery({ userId });
  const user = getVisibleData(query);
  const isCurrentUser = useCurrentUser().id === userId;
  const refreshAll = useRefreshAll();

  return (
    <Screen
      header={
        <StackHeader
          title={t('user.title')}
          actions={
            <>
              {user && !isCurrentUser && <ContactButtons user={user} />}
              {user?.isEditable && (
                <IconButton
                  icon="edit-2"
                  label={t('userForm.editTitle')}
                  requiresConnection
                  onPress={() => navigation.navigate('UserForm', { userId })}
                />
              )}
            </>
          }
        />
      }
      onRefresh={refreshAll}
    >
      <QueryView query={query} skeleton={<SkeletonSummary />}>
        {(data) => <UserDetails user={data} />}
      </QueryView>
    </Screen>
  );
}

function UserDetails({ user }: { user: User }) {
  const { t } = useTranslation('administration');
  const userSections = useFeatureEntries('userSections');
  const canOpenAuditLog = useCanOpenScreen('AuditLog');

  return (
    <>
      <UserNotice user={user} />
      <UserSummary user={user} />
      {user.isEditable && user.status !== 'deactivated' && (
        <Section title={t('user.accessSection')} variant="overline">
          <ListGroup>
            <RoleRow user={user} />
            {user.hasPassword ? (
              <ResetPasswordRow user={user} />
            ) : (
              <InvitationRow user={user} />
            )}
            {user.faceState === 'enrolled' && <ResetFaceRow user={user} />}
            <FaceExemptionRow user={user} />
          </ListGroup>
        </Section>
      )}
      {userSections.map(({ id, component: UserSection }) => (
        <UserSection key={id} userId={user.id} name={user.name} />
      ))}
      {(canOpenAuditLog || user.isEditable) && (
        <Section title={t('user.accountSection')} variant="overline">
          <ListGroup>
            {canOpenAuditLog && (
              <ListRow
                icon="list"
                tone="neutral"
                title={t('user.history')}
                onPress={() =>
                  openScreen('AuditLog', {
                    subjectId: user.id,
                    subjectName: user.name,
                  })
                }
              />
            )}
            {user.isEditable && <StatusRow user={user} />}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

function UserNotice({ user }: { user: User }) {
  const { t } = useTranslation('administration');
  if (user.deletedAt !== null) {
    return <Banner tone="neutral" message={t('user.deletedNotice')} />;
  }
  if (!user.isEditable) {
    return (
      <Banner tone="neutral" icon="lock" message={t('user.readOnlyNotice')} />
    );
  }
  if (user.status === 'deletion_requested') {
    return (
      <Banner
        tone="warning"
        message={t('user.deletionNotice')}
        action={{
          label: t('user.reviewDeletion'),
          onPress: () => openScreen('DeletionRequests'),
        }}
      />
    );
  }
  return null;
}
