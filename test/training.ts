import type {
  TrainingAssignmentDetail,
  TrainingModuleDetail,
} from '@/services/api/generated';

const CONTENT_URL = 'https://example.com/allergens';
const QUESTIONS = [
  { text: 'Which is an allergen?', options: ['Rice', 'Celery'] },
  { text: 'Who do you ask?', options: ['The chef', 'A guest'] },
];

export function buildTrainingAssignment(
  overrides: Partial<TrainingAssignmentDetail> = {},
): TrainingAssignmentDetail {
  return {
    id: 'assignment-1',
    userId: 'user-1',
    userName: 'Maya Rossi',
    moduleId: 'module-1',
    moduleTitle: 'Allergen awareness',
    moduleVersion: 1,
    contentUrl: CONTENT_URL,
    passMark: 80,
    questionCount: QUESTIONS.length,
    questions: QUESTIONS,
    dueDate: '2027-01-19',
    isOverdue: false,
    status: 'assigned',
    score: null,
    lastScore: null,
    attemptCount: 0,
    completedAt: null,
    ...overrides,
  };
}

export function buildTrainingModule(
  overrides: Partial<TrainingModuleDetail> = {},
): TrainingModuleDetail {
  return {
    id: 'module-1',
    title: 'Allergen awareness',
    contentUrl: CONTENT_URL,
    passMark: 80,
    questionCount: QUESTIONS.length,
    questions: QUESTIONS.map((question) => ({ ...question, correctIndex: 1 })),
    assignedCount: 1,
    completedCount: 0,
    overdueCount: 0,
    ...overrides,
  };
}
