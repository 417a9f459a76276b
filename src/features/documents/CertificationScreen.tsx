import { useTranslation } from 'react-i18next';

import { Banner, getVisibleData, KeyValueRow } from '@/components';
import { AttachedFileCard } from '@/features/files/components/FileCard';
import { formatDate, toIsoDate } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import {
  useDeleteCertificationMutation,
  useGetCertificationQuery,
  type Certification,
} from '@/services/api/generated';

import { ItemScreen } from './components/ItemScreen';
import { ItemSummary } from './components/ItemSummary';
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

  return (
    <ItemScreen
      title={t('certifications.detailTitle')}
      subtitle={isOwn ? undefined : certification?.userName}
      query={query}
      onEdit={(file) =>
        navigation.navigate('CertificationForm', { certificationId, file })
      }
      onDelete={() => deleteCertification({ certificationId }).unwrap()}
      // The server shows another user's certification only to a reviewer.
      footer={
        certification &&
        !isOwn && <ReviewActions certification={certification} />
      }
    >
      {(data) => <CertificationDetails certification={data} isOwn={isOwn} />}
    </ItemScreen>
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
