import fc from 'fast-check';

import { FAULT_KINDS } from './FaultInjector';
import {
  assertNoContentLost,
  assertNoPartialFile,
  assertNoTemporaryFile,
  assertOldOrNewContent,
  assertSameTreeAsUninterrupted,
  assertUndoKeepsOtherItems,
  type Invariant,
} from './invariants';
import { runTrial, type Trial } from './runTrial';
import { createScenarioArbitrary, type OperationName, OPERATIONS, type Scenario } from './scenarios';

const SCENARIO_COUNT = Number(process.env.FAULT_SCENARIO_COUNT ?? 1);
const SEED = Number(process.env.FAULT_SEED ?? 1);

/** The tests of one operation draw the same scenarios, so each fault is injected once and checked by all. */
const trialsByScenario = new Map<string, { reference: Trial; trials: Trial[] }>();
let injectedFaultCount = 0;

/** Runs `scenario` once with no fault, then once for each kind of fault at each of its provider calls. */
async function runTrials(scenario: Scenario) {
  const reference = await runTrial(scenario);
  const trials: Trial[] = [];
  for (const [callIndex, site] of reference.callSites.entries()) {
    for (const [kind, { appliesTo }] of Object.entries(FAULT_KINDS)) {
      if (appliesTo(site)) trials.push(await runTrial(scenario, { kind, callIndex }));
    }
  }
  injectedFaultCount += trials.filter((trial) => trial.hasInjected).length;
  return { reference, trials: [reference, ...trials] };
}

function assertInvariant(operation: OperationName, invariant: Invariant) {
  const property = fc.asyncProperty(createScenarioArbitrary(operation), async (scenario) => {
    const key = JSON.stringify(scenario);
    if (!trialsByScenario.has(key)) trialsByScenario.set(key, await runTrials(scenario));
    const { reference, trials } = trialsByScenario.get(key);
    for (const trial of trials) {
      try {
        invariant(trial, reference, scenario);
      } catch (cause) {
        const method = reference.callSites[trial.fault?.callIndex]?.method;
        throw new Error(`Broken by fault=${JSON.stringify(trial.fault)} at method=${method}`, { cause });
      }
    }
  });
  // Copy and move have the most combinations of volumes and policies.
  const numRuns = SCENARIO_COUNT * (['copy', 'move'].includes(operation) ? 4 : 1);
  return fc.assert(property, { seed: SEED + OPERATIONS.indexOf(operation), numRuns, unbiased: true });
}

// With both clocks frozen no time slice elapses, so each trial of a scenario makes its calls in the same order.
beforeAll(() => {
  const doNotFake = ['nextTick', 'queueMicrotask', 'setImmediate', 'setTimeout', 'clearTimeout'];
  jest.useFakeTimers({ now: Date.UTC(2025, 0, 1), doNotFake });
});

afterAll(() => {
  process.stdout.write(`${injectedFaultCount} faults injected\n`);
});

describe.each(OPERATIONS)('%s with a fault at each provider call', (operation) => {
  afterAll(() => trialsByScenario.clear());

  it('keeps each content whole at the source, the destination or in the trash', () =>
    assertInvariant(operation, assertNoContentLost));

  it('leaves no partial file under a final name', () => assertInvariant(operation, assertNoPartialFile));

  it('leaves no temporary file or journal after the job', () =>
    assertInvariant(operation, assertNoTemporaryFile));

  it('ends with the tree of an uninterrupted job after Resume or Try again', () =>
    assertInvariant(operation, assertSameTreeAsUninterrupted));

  if (['copy', 'move', 'undoCopy'].includes(operation)) {
    it('leaves the old or the new content in a replaced file', () =>
      assertInvariant(operation, assertOldOrNewContent));
  }

  if (['copy', 'undoCopy'].includes(operation)) {
    it('removes nothing on undo that the job did not create', () =>
      assertInvariant(operation, assertUndoKeepsOtherItems));
  }
});
