import { useTranslation } from 'react-i18next';

import {
  Banner,
  getVisibleData,
  KeyValueRow,
  QueryView,
  Screen,
  SkeletonList,
  StackHeader,
} from '@/components';
import type { PickedFile } from '@/device';
import { AttachedFileCard } from '@/features/files/components/FileCard';
import { formatDate, toIsoDate } from '@/formatting';
import { useCurrentUser, useHasPermission } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import {
  useDeleteCertificationMutation,
  useGetCertificationQuery,
  type Certification,
} from '@/services/api/generated';

import { ItemSummary } from './components/ItemSummary';
import { OwnerMenu, ReplaceButton } from './components/OwnerActions';
import { ReviewActions } from './components/ReviewActions';

export function CertificationScreen({
  route,
  navigation,
}: ScreenProps<'Certification'>) {
  const { certificationId } = route.params;
  const { t } = useTranslation('documents');
  const query = useGetCertificationQuery({ certificationId });
  const [deleteCertification] = useDeleteCertificationMutation();
  const certification = getVisibleData(query);
  const isOwn = useCurrentUser().id === certification?.userId;
  const canEdit = useHasPermission('documents.upload') && isOwn;

  const openForm = (file?: PickedFile) =>
    navigation.navigate('CertificationForm', { certificationId, file });

  function renderFooter() {
    if (canEdit) return <ReplaceButton onPickFile={openForm} />;
    // The server shows another user's certification only to a reviewer.
    if (certification && !isOwn) {
      return <ReviewActions certification={certification} />;
    }
    return null;
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('certifications.detailTitle')}
          subtitle={isOwn ? undefined : certification?.userName}
          actions={
            canEdit && (
              <OwnerMenu
                item={certification}
                onEdit={() => openForm()}
                onDelete={() =>
                  deleteCertification({ certificationId }).unwrap()
                }
              />
            )
          }
        />
      }
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonList variant="cards" />}>
        {(data) => <CertificationDetails certification={data} isOwn={isOwn} />}
      </QueryView>
    </Screen>
  );
}

interface CertificationDetailsProps {
  certification: Certification;
  isOwn: boolean;
}

function CertificationDetails({
  certification,
  isOwn,
}: CertificationDetailsProps) {
  const { t } = useTranslation('documents');
  const { name, issuedAt, expiresAt, reviewStatus, reviewedAt } = certification;
  return (
    <>
      {reviewStatus === 'rejected' && (
        <Banner
          tone="danger"
          title={t('detail.rejectReason')}
          message={certification.rejectReason}
        />
      )}
      <ItemSummary item={certification}>
        {issuedAt && (
          <KeyValueRow
            label={t('detail.issued')}
            value={formatDate(issuedAt, 'year')}
          />
        )}
        <KeyValueRow
          label={t('detail.expires')}
          value={formatDate(expiresAt, 'year')}
        />
        {reviewedAt && (
          <KeyValueRow
            label={t('detail.reviewed')}
            value={formatDate(toIsoDate(reviewedAt), 'year')}
          />
        )}
      </ItemSummary>
      <AttachedFileCard file={certification} title={name} />
      {reviewStatus === 'pending' && (
        <Banner message={t(isOwn ? 'detail.pending' : 'review.advice')} />
      )}
    </>
  );
}
