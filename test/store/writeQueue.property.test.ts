import fc from 'fast-check';
import { selectOwnWrites } from '../../src/store/selectors/writeQueueSelectors';
import { enqueueWrite } from '../../src/store/thunks/writeQueueThunks';
import { createErrorResponse } from '../support/FakeApi';
import { buildSession, startSignedInPhone } from '../support/TestPhone';
import {
  faultArbitrary,
  networkModeArbitrary,
  UnreliableNetwork,
} from '../support/unreliableNetwork';

const stepsArbitrary = fc.array(
  fc.record({
    isValid: fc.constantFrom(true, true, true, false),
    fault: faultArbitrary,
  }),
  { minLength: 1, maxLength: 8 },
);

async function runScenario(networkMode, steps) {
  jest.clearAllTimers();
  const phone = await startSignedInPhone();
  const network = new UnreliableNetwork(phone, networkMode);
  const outcome = { phone, validNames: [], invalidNames: [], storedNames: [] };
  network.handleRoute('PATCH /me', ({ body: { name } }) => {
    if (outcome.invalidNames.includes(name)) {
      return createErrorResponse(422, 'validation_error');
    }
    // A write may be repeated, but only until the next one is sent.
    if (outcome.storedNames.at(-1) !== name) {
      outcome.storedNames.push(name);
    }
    const { user, client } = buildSession({ user: { name } });
    return { data: { ...user, client } };
  });
  for (const [index, { isValid, fault }] of steps.entries()) {
    const name = `Name ${index}`;
    (isValid ? outcome.validNames : outcome.invalidNames).push(name);
    await phone.dispatchAction(
      enqueueWrite('updateAccount', { userUpdate: { name } }),
    );
    await network.applyFault(fault);
  }
  await network.restoreNetwork();
  return outcome;
}

it('delivers every valid write in order', () =>
  fc.assert(
    fc.asyncProperty(
      networkModeArbitrary,
      stepsArbitrary,
      async (...inputs) => {
        const { storedNames, validNames } = await runScenario(...inputs);

        expect(storedNames).toEqual(validNames);
      },
    ),
    { seed: 1, numRuns: 25 },
  ));

it('keeps exactly the rejected writes', () =>
  fc.assert(
    fc.asyncProperty(
      networkModeArbitrary,
      stepsArbitrary,
      async (...inputs) => {
        const { phone, invalidNames } = await runScenario(...inputs);

        expect(selectOwnWrites(phone.state)).toMatchObject(
          invalidNames.map(name => ({
            argument: { userUpdate: { name } },
            rejection: { status: 422 },
          })),
        );
      },
    ),
    { seed: 2, numRuns: 25 },
  ));
