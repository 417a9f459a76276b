import { skipToken } from '@reduxjs/toolkit/query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  ListGroup,
  ListRow,
  MoneyField,
  Section,
  SkeletonForm,
  SwitchField,
  TextField,
} from '@/components';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useCurrentUser } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import type { ScreenProps } from '@/navigation/routes';
import {
  useDeletePositionMutation,
  useGetPositionQuery,
  useGetPositionRequirementsQuery,
  type Position,
  type PositionRequirements,
} from '@/services/api/generated';

import { DestructiveButton } from '../components/DestructiveButton';
import { PendingScreen } from '../components/PendingScreen';
import { buildResolver } from '../validation';
import {
  positionSchema,
  toPositionValues,
  type PositionValues,
  type ValidPositionValues,
} from './positionValues';
import { RequirementFields } from './RequirementFields';
import { useSavePosition } from './useSavePosition';

export function PositionFormScreen({
  route,
  navigation,
}: ScreenProps<'PositionForm'>) {
  const { t } = useTranslation('staffing');
  const positionId = route.params?.positionId;
  const args = positionId ? { positionId } : skipToken;
  const positionQuery = useGetPositionQuery(args);
  const requirementsQuery = useGetPositionRequirementsQuery(args);
  const position = positionQuery.currentData;
  const requirements = requirementsQuery.currentData;
  const title = t(positionId ? 'positions.edit' : 'positions.new');

  if (positionId && !(position && requirements)) {
    return (
      <PendingScreen
        skeleton={<SkeletonForm />}
        title={title}
        queries={[positionQuery, requirementsQuery]}
      />
    );
  }
  return (
    <PositionEditor
      navigation={navigation}
      title={title}
      position={position}
      requirements={requirements}
    />
  );
}

interface PositionEditorProps extends Pick<
  ScreenProps<'PositionForm'>,
  'navigation'
> {
  title: string;
  position?: Position;
  requirements?: PositionRequirements;
}

function PositionEditor({
  navigation,
  title,
  position,
  requirements,
}: PositionEditorProps) {
  const { t } = useTranslation('staffing');
  const { currency } = useCurrentUser();
  const savePosition = useSavePosition(position?.id);
  const [deletePosition] = useDeletePositionMutation();
  // The cached position can be older than the one that the refetch returns.
  const form = useForm<PositionValues, unknown, ValidPositionValues>({
    resolver: buildResolver(positionSchema),
    values: toPositionValues(position, requirements),
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const isOpenToAll = useWatch({ control, name: 'isOpenToAll' });

  const save = useWrite(savePosition, {
    form,
    successMessage: t('positions.saved'),
  });

  const deletion = useConfirmedWrite(
    async () =>
      position && deletePosition({ positionId: position.id }).unwrap(),
    { successMessage: t('positions.deleted') },
  );

  const closeForm = () =>
    !position && save.result && !save.result.isOpenToAll
      ? navigation.replace('PositionMembers', { positionId: save.result.id })
      : navigation.goBack();

  return (
    <FormScreen
      title={title}
      submitLabel={t('positions.save')}
      form={form}
      save={save}
      isDeleted={deletion.isSuccess}
      onSaved={closeForm}
    >
      <TextField
        control={control}
        name="name"
        label={t('positions.name')}
        autoCapitalize="words"
      />
      <MoneyField
        control={control}
        name="defaultRateCents"
        label={t('positions.rate')}
        hint={t('positions.rateHint')}
        currency={currency}
      />
      <Section title={t('positions.members')}>
        <ListGroup>
          <SwitchField
            control={control}
            name="isOpenToAll"
            label={t('positions.everyone')}
            hint={t(
              !isOpenToAll && !position
                ? 'positions.chooseAfterSaving'
                : 'positions.everyoneHint',
            )}
          />
          {position && !isOpenToAll && (
            <ListRow
              icon="users"
              title={t('positions.chooseMembers')}
              subtitle={t('positions.memberCount', {
                count: position.memberCount,
              })}
              onPress={() =>
                navigation.navigate('PositionMembers', {
                  positionId: position.id,
                })
              }
            />
          )}
        </ListGroup>
      </Section>
      <RequirementFields form={form} />
      {position && (
        <DestructiveButton
          label={t('positions.delete')}
          title={t('deleteTitle', { name: position.name })}
          message={t('positions.deleteMessage')}
          confirmation={deletion}
        />
      )}
    </FormScreen>
  );
}
