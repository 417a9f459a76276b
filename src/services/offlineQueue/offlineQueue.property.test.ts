import fc from 'fast-check';

import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';
import { buildClockEventInput, TEST_DESCRIPTOR } from '@test/queueInputs';

import { MAX_RETRY_DELAY_MS, OfflineQueue } from './offlineQueue';
import { QueueStorage } from './queueStorage';

const USER_IDS = ['user-1', 'user-2'];
const LATENCY_MS = 1_000;

const faultArbitrary = fc.constantFrom(
  'none',
  'none',
  'timeout',
  'lostResponse',
  'serverError',
  'unauthorized',
);

const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant(['submit']) },
  { weight: 3, arbitrary: fc.tuple(fc.constant('advance'), fc.nat(5_000)) },
  fc.tuple(fc.constant('setOnline'), fc.boolean()),
  fc.tuple(fc.constant('signIn'), fc.constantFrom(...USER_IDS)),
  fc.constant(['signOut']),
  fc.constant(['restart']),
);

/** A phone and a server that ignores repeated ids. `faults` apply to requests in turn. */
function createSimulation(faults) {
  const disk = new Map();
  const secureStorage = createFakeSecureStorage();
  const submittedEvents = [];
  const storedEvents = [];
  let userId = null;
  let isOnline = true;
  let process = startProcess();

  async function sendRequest({ body }) {
    const fault = faults.shift() ?? 'none';
    const isStored = storedEvents.some(({ id }) => id === body.id);
    if (['none', 'lostResponse'].includes(fault) && !isStored) {
      storedEvents.push({ id: body.id, userId, descriptor: body.descriptor });
    }
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    if (fault === 'unauthorized') {
      steps.signOut();
      throw { kind: 'refused', status: 401, message: fault };
    }
    if (fault !== 'none') {
      throw {
        kind: fault === 'serverError' ? 'server' : 'timeout',
        message: fault,
      };
    }
    return {};
  }

  function startProcess() {
    const state = { isAlive: true };
    // A terminated process completes nothing further.
    const whileAlive =
      (operation) =>
      (...args) =>
        state.isAlive ? operation(...args) : new Promise(() => {});
    const storage = {
      getItem: whileAlive(async (key) => disk.get(key) ?? null),
      setItem: whileAlive(async (key, value) => void disk.set(key, value)),
    };
    const queue = new OfflineQueue({
      storage: new QueueStorage(storage, secureStorage),
      sendRequest: whileAlive(sendRequest),
      getIsOnline: () => isOnline,
    });
    return { state, queue };
  }

  const steps = {
    submit() {
      if (userId !== null) {
        const id = `event-${submittedEvents.length}`;
        submittedEvents.push({ id, userId, descriptor: TEST_DESCRIPTOR });
        void process.queue.submit(buildClockEventInput(id));
      }
    },
    advance: (durationMs) => jest.advanceTimersByTimeAsync(durationMs),
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      void process.queue.flush();
    },
    signOut() {
      userId = null;
      process.queue.stop();
    },
    signIn(nextUserId) {
      steps.signOut();
      userId = nextUserId;
      return process.queue.start(userId);
    },
    restart() {
      process.state.isAlive = false;
      process = startProcess();
      return userId && process.queue.start(userId);
    },
  };

  async function runStep([name, argument]) {
    await steps[name](argument);
    await jest.advanceTimersByTimeAsync(0);
  }

  async function deliverEverything() {
    faults.length = 0;
    await runStep(['advance', LATENCY_MS]);
    await runStep(['setOnline', true]);
    for (const id of USER_IDS) {
      await runStep(['signIn', id]);
      await runStep(['advance', 3 * MAX_RETRY_DELAY_MS]);
    }
  }

  return { runStep, deliverEverything, submittedEvents, storedEvents };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('every clock event is stored exactly once, in order, as its own user', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    fc.array(faultArbitrary, { maxLength: 40, size: 'max' }),
    async (steps, faults) => {
      const simulation = createSimulation([...faults]);

      for (const step of [['signIn', USER_IDS[0]], ...steps]) {
        await simulation.runStep(step);
      }
      await simulation.deliverEverything();

      for (const userId of USER_IDS) {
        const isOwn = (event) => event.userId === userId;
        expect(simulation.storedEvents.filter(isOwn)).toEqual(
          simulation.submittedEvents.filter(isOwn),
        );
      }
    },
  );

  await fc.assert(property, { seed: 20270305, numRuns: 200 });
});
