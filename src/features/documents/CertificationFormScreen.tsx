import { yupResolver } from '@hookform/resolvers/yup';
import { skipToken } from '@reduxjs/toolkit/query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, DateField } from '@/components';
import type { PickedFile } from '@/device';
import type { ScreenProps } from '@/navigation/routes';
import {
  useCreateCertificationMutation,
  useGetCertificationQuery,
  useListCertificationNamesQuery,
  useUpdateCertificationMutation,
  type Certification,
} from '@/services/api/generated';

import { OptionalDateField, TitleField } from './components/itemFields';
import { ItemForm, ItemLoader } from './components/ItemForm';
import { certificationSchema, type CertificationValues } from './schemas';

export function CertificationFormScreen({
  route,
}: ScreenProps<'CertificationForm'>) {
  const { certificationId, file } = route.params;
  const { t } = useTranslation('documents');
  const query = useGetCertificationQuery(
    certificationId ? { certificationId } : skipToken,
  );
  if (!certificationId) {
    return <CertificationForm title={t('certifications.add')} file={file} />;
  }
  const title = t('certifications.update');
  return (
    <ItemLoader title={title} query={query}>
      {(data) => (
        <CertificationForm title={title} file={file} certification={data} />
      )}
    </ItemLoader>
  );
}

interface CertificationFormProps {
  title: string;
  file: PickedFile | undefined;
  certification?: Certification;
}

function CertificationForm({
  title,
  file,
  certification,
}: CertificationFormProps) {
  const { t } = useTranslation('documents');
  const requiredNames = useListCertificationNamesQuery().data?.items ?? [];
  const [createCertification] = useCreateCertificationMutation();
  const [updateCertification] = useUpdateCertificationMutation();
  const form = useForm<CertificationValues>({
    resolver: yupResolver(certificationSchema),
    defaultValues: {
      name: certification?.name ?? '',
      issuedAt: certification?.issuedAt ?? '',
      expiresAt: certification?.expiresAt ?? '',
    },
  });

  function saveCertification(values: CertificationValues, fileRef: string) {
    const body = { ...values, issuedAt: values.issuedAt || null, fileRef };
    return certification
      ? updateCertification({
          certificationId: certification.id,
          certificationUpdate: body,
        }).unwrap()
      : createCertification({ certificationCreate: body }).unwrap();
  }

  return (
    <ItemForm
      title={title}
      form={form}
      item={certification}
      initialFile={file}
      onSave={saveCertification}
      successMessage={t('certifications.saved')}
    >
      {certification?.reviewStatus === 'verified' && (
        <Banner tone="warning" message={t('form.resetsReview')} />
      )}
      <TitleField
        control={form.control}
        name="name"
        label={t('form.name')}
        hint={requiredNames.length > 0 ? t('form.nameHint') : undefined}
        suggestions={requiredNames}
      />
      <DateField
        control={form.control}
        name="expiresAt"
        label={t('form.expiresAt')}
      />
      <OptionalDateField
        control={form.control}
        name="issuedAt"
        label={t('form.issuedAt')}
      />
    </ItemForm>
  );
}
