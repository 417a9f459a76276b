import { array, number, object, string, type InferType } from 'yup';

import { i18n } from '@/locales/i18n';
import type {
  TrainingModuleCreate,
  TrainingModuleDetail,
} from '@/services/api/generated';

export const MAX_QUESTION_COUNT = 50;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
export const MAX_PASS_MARK = 100;
export const MAX_LENGTHS = {
  title: 120,
  contentUrl: 2000,
  question: 500,
  option: 200,
};
const DEFAULT_PASS_MARK = 80;

const requiredText = string()
  .trim()
  .required(() => i18n.t('form.required'));

const questionSchema = object({
  text: requiredText,
  // useFieldArray needs objects, not strings.
  options: array(object({ text: requiredText })).required(),
  correctIndex: number()
    .required()
    .min(0, () => i18n.t('training:form.correctAnswerError')),
});

export const moduleSchema = object({
  title: requiredText,
  contentUrl: requiredText.matches(/^https:\/\/\S+$/, {
    message: () => i18n.t('training:form.urlError'),
    excludeEmptyString: true,
  }),
  passMark: number()
    .required()
    .max(MAX_PASS_MARK, () => i18n.t('training:form.passMarkError')),
  questions: array(questionSchema).required(),
});

export type ModuleValues = InferType<typeof moduleSchema>;

/** The `correctIndex` of a question whose correct answer has not been chosen. */
const NO_CORRECT_INDEX = -1;

export function createEmptyQuestion(): ModuleValues['questions'][number] {
  return {
    text: '',
    options: [{ text: '' }, { text: '' }],
    correctIndex: NO_CORRECT_INDEX,
  };
}

export function getCorrectIndexAfterRemoval(
  correctIndex: number,
  removedIndex: number,
): number {
  if (removedIndex === correctIndex) return NO_CORRECT_INDEX;
  return removedIndex < correctIndex ? correctIndex - 1 : correctIndex;
}

export function toModuleValues(module?: TrainingModuleDetail): ModuleValues {
  return {
    title: module?.title ?? '',
    contentUrl: module?.contentUrl ?? '',
    passMark: module?.passMark ?? DEFAULT_PASS_MARK,
    questions: (module?.questions ?? []).map((question) => ({
      ...question,
      options: question.options.map((text) => ({ text })),
    })),
  };
}

export function toModuleBody(values: ModuleValues): TrainingModuleCreate {
  return {
    ...values,
    questions: values.questions.map((question) => ({
      ...question,
      options: question.options.map(({ text }) => text),
    })),
  };
}
