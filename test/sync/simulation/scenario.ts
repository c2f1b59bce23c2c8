import fc from 'fast-check';

import { USER_ACTIONS } from './userActions';

// The races that lose data would be rare among all actions, so some scenarios use only these.
const EDITING_ACTIONS = [
  'editNote',
  'editDate',
  'openDraft',
  'saveOpenDraft',
  'dismissConflict',
  'skewClock',
];
const DELETION_ACTIONS = [
  'editNote',
  'addPhoto',
  'reorderPhotos',
  'openDraft',
  'saveOpenDraft',
  'deleteEntry',
  'deleteProject',
  'restoreItem',
  'purgeItem',
  'runMaintenance',
  'setCloudStorage',
  'advanceClock',
  'skewClock',
];

const stepFields = {
  deviceIndex: fc.nat(2),
  choice: fc.nat(59),
  elapsedMs: fc.constantFrom(1000, 1, 0),
};
const syncFields = { ...stepFields, action: fc.constant('sync') };

function buildStepList(stepGroup, maxLength) {
  return fc.array(stepGroup, { maxLength, size: 'max' }).map((groups) => groups.flat());
}

function buildScenario(actions) {
  // Half of the actions are followed by the sync that they would trigger.
  const actionSteps = fc
    .tuple(fc.record({ ...stepFields, action: fc.constantFrom(...actions) }), fc.boolean())
    .map(([step, isSynced]) =>
      isSynced ? [step, { action: 'sync', deviceIndex: step.deviceIndex }] : [step],
    );
  const plainSteps = fc.oneof(
    { arbitrary: actionSteps, weight: 3 },
    fc.tuple(fc.record(syncFields)),
  );

  const interruption = fc.record({
    callIndex: fc.nat(3),
    steps: buildStepList(plainSteps, 3),
    lostMessage: fc.constantFrom(null, null, 'request', 'response'),
  });
  const interruptedSync = fc.tuple(fc.record({ ...syncFields, interruption }));
  return buildStepList(fc.oneof({ arbitrary: plainSteps, weight: 4 }, interruptedSync), 50);
}

export const scenario = fc.oneof(
  buildScenario(Object.keys(USER_ACTIONS)),
  buildScenario(EDITING_ACTIONS),
  buildScenario(DELETION_ACTIONS),
);
