import { yupResolver } from '@hookform/resolvers/yup';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormScreen,
  Section,
  StepperField,
  Text,
  TextField,
} from '@/components';
import { useWrite } from '@/hooks/useWrite';
import {
  useCreateTrainingModuleMutation,
  useUpdateTrainingModuleMutation,
  type TrainingModuleDetail,
} from '@/services/api/generated';

import {
  createEmptyQuestion,
  MAX_LENGTHS,
  MAX_PASS_MARK,
  MAX_QUESTION_COUNT,
  moduleSchema,
  toModuleBody,
  toModuleValues,
  type ModuleValues,
} from '../moduleForm';
import { QuestionEditor } from './QuestionEditor';

interface ModuleFormProps {
  /** Undefined for a new module. */
  module?: TrainingModuleDetail;
  onSaved: (module: TrainingModuleDetail) => void;
}

export function ModuleForm({ module, onSaved }: ModuleFormProps) {
  const { t } = useTranslation('training');
  const form = useForm<ModuleValues>({
    resolver: yupResolver(moduleSchema),
    defaultValues: toModuleValues(module),
  });
  const { control, formState } = form;
  const questions = useFieldArray({ control, name: 'questions' });

  const [createModule] = useCreateTrainingModuleMutation();
  const [updateModule] = useUpdateTrainingModuleMutation();
  const saveModule = (values: ModuleValues) => {
    const body = toModuleBody(values);
    const request = module
      ? updateModule({ moduleId: module.id, trainingModuleUpdate: body })
      : createModule({ trainingModuleCreate: body });
    return request.unwrap();
  };
  const save = useWrite(saveModule, {
    form,
    successMessage: t('form.saved'),
  });

  return (
    <FormScreen
      title={t(module ? 'form.editTitle' : 'form.newTitle')}
      submitLabel={t('form.save')}
      form={form}
      save={save}
      onSaved={() => save.result && onSaved(save.result)}
    >
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        maxLength={MAX_LENGTHS.title}
      />
      <TextField
        control={control}
        name="contentUrl"
        label={t('form.contentUrl')}
        hint={t('form.contentUrlHint')}
        icon="link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LENGTHS.contentUrl}
      />
      <Section title={t('form.questions')}>
        {questions.fields.length === 0 && !formState.errors.passMark ? (
          <Text color="secondary">{t('form.noQuestions')}</Text>
        ) : (
          <StepperField
            control={control}
            name="passMark"
            label={t('passMark')}
            max={MAX_PASS_MARK}
            step={5}
            unit={t('form.percent')}
          />
        )}
        {questions.fields.map(({ id }, index) => (
          <QuestionEditor
            key={id}
            control={control}
            index={index}
            onRemove={() => questions.remove(index)}
          />
        ))}
        <Button
          variant="tinted"
          icon="plus"
          label={t('form.addQuestion')}
          isDisabled={questions.fields.length >= MAX_QUESTION_COUNT}
          onPress={() => questions.append(createEmptyQuestion())}
        />
      </Section>
    </FormScreen>
  );
}
