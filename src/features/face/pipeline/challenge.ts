import { isSamePerson, type FaceDescriptor } from './descriptor';
import type { FrameAnalysis, FrameProblem, UsableFace } from './frameAnalysis';
import { computePointDistance, type Square } from './geometry';

export type ChallengeHint = FrameProblem | 'notFrontal' | 'turnedTooFar';

/**
 * The liveness challenge: two steady frontal frames, then a frame of the same
 * person with the head turned. The descriptor comes from one frontal frame.
 */
export type ChallengeState = { hint: ChallengeHint | null } & (
  | { step: 'position' }
  | { step: 'hold'; previousBox: Square }
  | { step: 'turn'; descriptor: FaceDescriptor; frontYawDegrees: number }
  | { step: 'complete'; descriptor: FaceDescriptor }
);

export const INITIAL_CHALLENGE: ChallengeState = {
  step: 'position',
  hint: null,
};

/** Tilting a printed photo changes the estimated yaw by less than this. */
const MIN_TURN_DEGREES = 15;
const MAX_FRONTAL_YAW_DEGREES = 12;
/** Movement between two frames, relative to the face box, that blurs a frame. */
const MAX_MOVEMENT_RATIO = 0.15;

function hasMoved(previous: Square, current: Square): boolean {
  const movement = computePointDistance(previous.center, current.center);
  return movement > current.side * MAX_MOVEMENT_RATIO;
}

async function advanceFrontalStep(
  state: ChallengeState,
  face: UsableFace,
): Promise<ChallengeState> {
  if (Math.abs(face.yawDegrees) > MAX_FRONTAL_YAW_DEGREES) {
    return { step: 'position', hint: 'notFrontal' };
  }
  if (state.step !== 'hold' || hasMoved(state.previousBox, face.box)) {
    return { step: 'hold', hint: null, previousBox: face.box };
  }
  return {
    step: 'turn',
    hint: null,
    descriptor: await face.computeDescriptor(),
    frontYawDegrees: face.yawDegrees,
  };
}

async function advanceTurnStep(
  state: Extract<ChallengeState, { step: 'turn' }>,
  face: UsableFace,
): Promise<ChallengeState> {
  if (Math.abs(face.yawDegrees - state.frontYawDegrees) < MIN_TURN_DEGREES) {
    return { ...state, hint: null };
  }
  // Without this match, one person could show a photo and then turn their own head.
  if (!isSamePerson(state.descriptor, await face.computeDescriptor())) {
    return { ...state, hint: 'turnedTooFar' };
  }
  return { step: 'complete', hint: null, descriptor: state.descriptor };
}

export async function advanceChallenge(
  state: ChallengeState,
  frame: FrameAnalysis,
): Promise<ChallengeState> {
  if (frame.status === 'unusable') {
    return state.step === 'turn'
      ? { ...state, hint: frame.problem }
      : { step: 'position', hint: frame.problem };
  }
  return state.step === 'turn'
    ? advanceTurnStep(state, frame.face)
    : advanceFrontalStep(state, frame.face);
}
