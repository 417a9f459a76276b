import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@test/actions';
import { createFakeServer, refuse, timeOut } from '@test/fakeServer';
import { fixDateForTests } from '@test/fixedDate';
import { renderApp } from '@test/renderApp';
import { buildTrainingAssignment, buildTrainingModule } from '@test/training';
import { ADMIN_PERMISSIONS, buildUser } from '@test/users';

fixDateForTests('2027-01-14T12:00:00Z');

const buildPage = (...items) => ({ items, nextCursor: null });
const findButton = (name) => screen.findByRole('button', { name });
const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

describe('staff', () => {
  const COMPLETE = 'POST /training-assignments/:id/complete';
  const CONTENT_SCREEN = ['TrainingContent', { assignmentId: 'assignment-1' }];
  const QUIZ_SCREEN = ['TrainingQuiz', { assignmentId: 'assignment-1' }];

  function renderTraining(route, overrides) {
    const assignment = buildTrainingAssignment(overrides);
    const server = createFakeServer();
    server.on('GET /training-assignments', buildPage(assignment));
    server.on('GET /training-assignments/assignment-1', assignment);
    server.on(COMPLETE, { ...assignment, status: 'completed', lastScore: 100 });
    return renderApp({ server, screen: route });
  }

  async function answerQuiz() {
    await pressControl('radio', 'Celery');
    await pressControl('button', 'Next');
    await pressControl('radio', 'The chef');
    await pressControl('button', 'Submit answers');
  }

  test('Home lists training that is due', async () => {
    await renderTraining(undefined);

    expect(
      await screen.findByText('Allergen awareness · due 19 Jan'),
    ).toBeOnTheScreen();
  });

  test('the list asks only for the user’s own training', async () => {
    const { server } = await renderTraining(['Training']);
    await screen.findByText('Due soon');

    expect(
      server.getRequests('GET /training-assignments').at(-1).query,
    ).toEqual({ userId: 'user-1' });
  });

  test('content that fails to load can be retried', async () => {
    await renderTraining(CONTENT_SCREEN);
    await fireEvent(await screen.findByTestId('web-view'), 'error');

    await pressControl('button', 'Retry');

    expect(screen.getByTestId('web-view')).toHaveProp(
      'url',
      'https://example.com/allergens',
    );
  });

  test('a module without questions is marked as complete', async () => {
    const { server } = await renderTraining(CONTENT_SCREEN, {
      questionCount: 0,
      questions: [],
    });

    await pressControl('button', 'Mark as complete');

    expect(server.getRequests(COMPLETE)).toHaveLength(1);
  });

  test('a question needs an answer before the next one', async () => {
    await renderTraining(QUIZ_SCREEN);

    expect(await findButton('Next')).toBeDisabled();
  });

  test('the answers are sent with the version that was shown', async () => {
    const { server } = await renderTraining(QUIZ_SCREEN);

    await answerQuiz();

    expect(server.getRequests(COMPLETE)).toMatchObject([
      { body: { answers: [1, 0], moduleVersion: 1 } },
    ]);
  });

  test('a retry after a failed attempt starts with no answer', async () => {
    const { server } = await renderTraining(QUIZ_SCREEN);
    server.on(COMPLETE, buildTrainingAssignment({ lastScore: 50 }));
    await answerQuiz();

    await pressControl('button', 'Try again');

    expect(screen.getByRole('radio', { name: 'Celery' })).not.toBeChecked();
  });

  test('a timeout keeps the answers', async () => {
    const { server } = await renderTraining(QUIZ_SCREEN);
    server.on(COMPLETE, timeOut());

    await answerQuiz();

    await findButton('Retry');
    expect(screen.getByRole('radio', { name: 'The chef' })).toBeChecked();
  });

  test('edited questions restart the quiz', async () => {
    const { server } = await renderTraining(QUIZ_SCREEN);
    await screen.findByText('Question 1 of 2');
    server.on(COMPLETE, refuse(409, 'training_questions_changed', 'Changed'));
    server.on(
      'GET /training-assignments/assignment-1',
      buildTrainingAssignment({ moduleVersion: 2 }),
    );

    await answerQuiz();

    expect(await screen.findByText('Question 1 of 2')).toBeOnTheScreen();
  });
});

describe('admin', () => {
  const params = { moduleId: 'module-1' };

  function renderModules(route) {
    const module = buildTrainingModule();
    const server = createFakeServer();
    server.on('GET /training-modules/:id', module);
    server.on('POST /training-modules', module);
    server.on('PATCH /training-modules/:id', module);
    server.on('POST /training-modules/:id/assign', { createdCount: 4 });
    server.on(
      'GET /training-modules/:id/candidates',
      buildPage({ id: 'user-2', name: 'Leo Okafor', roleName: 'Staff' }),
    );
    server.on(
      'GET /positions',
      buildPage({ id: 'position-1', name: 'Bartender', memberCount: 3 }),
    );
    server.on(
      'GET /training-assignments',
      buildPage(buildTrainingAssignment()),
    );
    server.on('PATCH /training-assignments/:id', buildTrainingAssignment());
    server.on('DELETE /training-assignments/:id', null);
    const user = buildUser({
      name: 'Alex Morgan',
      permissions: ADMIN_PERMISSIONS,
    });
    return renderApp({ server, user, screen: route });
  }

  async function fillNewModule() {
    await fillField('Title', 'Fire safety');
    await fillField('Link to the content', 'https://example.com/fire');
    await pressControl('button', 'Add a question');
    await fillField('Question 1', 'Where do you go?');
    await fillField('Answer 1', 'The bar');
    await fillField('Answer 2', 'The exit');
  }

  test('a new module is saved with its questions', async () => {
    const { server } = await renderModules(['TrainingModuleForm']);
    await fillNewModule();
    await pressControl('radio', 'Answer 2 is correct');

    await pressControl('button', 'Save module');

    expect(server.getRequests('POST /training-modules')[0].body).toEqual({
      title: 'Fire safety',
      contentUrl: 'https://example.com/fire',
      passMark: 80,
      questions: [
        {
          text: 'Where do you go?',
          options: ['The bar', 'The exit'],
          correctIndex: 1,
        },
      ],
    });
  });

  test('a question needs a correct answer', async () => {
    await renderModules(['TrainingModuleForm']);
    await fillNewModule();

    await pressControl('button', 'Save module');

    expect(
      await screen.findByText('Tick the correct answer'),
    ).toBeOnTheScreen();
  });

  test('removing a question keeps the next one intact', async () => {
    const { server } = await renderModules(['TrainingModuleForm', params]);

    await pressControl('button', 'Remove question 1');
    await pressControl('button', 'Save module');

    expect(
      server.getRequests('PATCH /training-modules/:id')[0].body.questions,
    ).toEqual([buildTrainingModule().questions[1]]);
  });

  test('people and positions are assigned together, due in two weeks', async () => {
    const { server } = await renderModules(['AssignTraining', params]);
    await pressControl('checkbox', /Leo Okafor/);
    await pressControl('tab', 'Positions');
    await pressControl('checkbox', /Bartender/);

    await pressControl('button', 'Continue · 1 person · 1 position');
    await pressControl('button', 'Assign');

    expect(
      server.getRequests('POST /training-modules/:id/assign')[0].body,
    ).toEqual({
      userIds: ['user-2'],
      positionIds: ['position-1'],
      dueDate: '2027-01-28',
    });
  });

  test('a person’s due date can be changed', async () => {
    const { server } = await renderModules(['TrainingModule', params]);
    await pressControl('button', /Maya Rossi/);
    await pressControl('button', /Change due date/);

    await fillField('Due date', '2027-02-01');
    await pressControl('button', 'Save');

    expect(server.getRequests('PATCH /training-assignments/:id')).toMatchObject(
      [{ body: { dueDate: '2027-02-01' } }],
    );
  });

  test('an assignment is removed after a confirmation', async () => {
    const { server } = await renderModules(['TrainingModule', params]);
    await pressControl('button', /Maya Rossi/);

    await pressControl('button', /Remove assignment/);
    await pressControl('button', 'Remove');

    expect(server.getRequests('DELETE /training-assignments/:id')).toHaveLength(
      1,
    );
  });
});
