import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { runSimulation, type SimulationResult, type Step } from './simulation';
import { isTransitionListed } from './transition-table';
import { startTestServer } from '../../testing/test-server';

const SEED = 20270108;
const DOCUMENT_COUNT = 12;
const ROUND_COUNT = 16;
const SIMULATION_TIMEOUT_MS = 300_000;
const UNREQUESTED_ACTIONS = ['created', 'registered', 'delegated', 'signature_expired', 'sent'];

const server = await startTestServer();

const stepArbitrary = fc.record<Step>({
  deviation: fc.oneof(
    { weight: 2, arbitrary: fc.constant('none') },
    { weight: 1, arbitrary: fc.constantFrom('anyOperation', 'anyActor', 'staleSnapshot') },
  ),
  operationIndex: fc.nat(),
  choiceIndex: fc.nat(),
  targetIndexes: fc.array(fc.nat(), { minLength: 1, maxLength: 2 }),
});
const roundArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 3 });
const scriptArbitrary = fc.array(roundArbitrary, { minLength: ROUND_COUNT, maxLength: ROUND_COUNT });

// The scripts are sampled, not shrunk: the order of concurrent requests is not repeatable.
describe('after random and concurrent actions by random members', () => {
  const results: SimulationResult[] = [];

  beforeAll(async () => {
    const scripts = fc.sample(scriptArbitrary, { seed: SEED, numRuns: DOCUMENT_COUNT, unbiased: true });
    for (const [index, rounds] of scripts.entries()) results.push(await runSimulation(server, index % 2 === 0, rounds));
  }, SIMULATION_TIMEOUT_MS);

  it('the runs include signatures and new versions', () => {
    const actions = results.flatMap(({ history }) => history.map(({ action }) => action));

    expect(actions).toEqual(expect.arrayContaining(['signed', 'version_added', 'signature_expired']));
  });

  it('only listed transitions have occurred', () => {
    expect(results.flatMap(({ history }) => history).filter((event) => !isTransitionListed(event))).toEqual([]);
  });

  it('only an owner has acted as the owner, and only a signer as that signer', () => {
    expect(results.flatMap(({ acceptedRequests }) => acceptedRequests).filter(({ hasRole }) => !hasRole)).toEqual([]);
  });

  it('the history leads from creation to the current state without a gap', () => {
    for (const { history, document } of results) {
      const fromStates = history.map(({ fromState }) => fromState);
      const toStates = history.map(({ toState }) => toState);

      expect([...fromStates, document.state]).toEqual([null, ...toStates]);
    }
  });

  it('each accepted request has one history event, and a rejected one has none', () => {
    for (const { history, acceptedRequests } of results) {
      const requestedEvents = history.filter(({ action }) => !UNREQUESTED_ACTIONS.includes(action));

      expect(requestedEvents.map(({ action, actorId }) => [action, actorId]).sort()).toEqual(
        acceptedRequests.map(({ action, actorId }) => [action, actorId]).sort(),
      );
    }
  });

  it('each signature is tied to the version and hash that were current when it was given', () => {
    for (const { history, document, signatures } of results) {
      const expectedSignatures = history.flatMap(({ action, actorId }, index) => {
        const versionNumber = history.slice(0, index).filter((event) => event.action === 'version_added').length + 1;
        const version = document.versions.find(({ number }) => number === versionNumber);
        return action === 'signed' ? [[actorId, versionNumber, version?.sha256]] : [];
      });
      const givenSignatures = signatures
        .filter(({ status }) => status === 'signed')
        .map(({ signerMemberId, versionNumber, fileSha256 }) => [signerMemberId, versionNumber, fileSha256]);

      expect(givenSignatures.sort()).toEqual(expectedSignatures.sort());
    }
  });

  it('no signature counts for a later version', () => {
    for (const { history } of results) {
      const eventsWithoutSignature = history.filter(({ toState }, index) => {
        const actions = history.slice(0, index + 1).map(({ action }) => action);
        return toState === 'signed' && actions.lastIndexOf('signed') <= actions.lastIndexOf('version_added');
      });

      expect(eventsWithoutSignature).toEqual([]);
    }
  });
});
