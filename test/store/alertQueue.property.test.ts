import fc from 'fast-check';
import {
  selectAlertById,
  selectHasPendingAlertRequest,
} from '../../src/store/selectors/alertSelectors';
import { receiveServerAlert } from '../../src/store/thunks/alertDeliveryThunks';
import {
  cancelAlert,
  raiseAlert,
  reportSafe,
} from '../../src/store/thunks/alertThunks';
import { isOpenState } from '../../src/utils/localAlert';
import { acceptAlert } from '../support/alerts';
import { createErrorResponse } from '../support/FakeApi';
import { startSignedInPhone } from '../support/TestPhone';
import {
  faultArbitrary,
  networkModeArbitrary,
  UnreliableNetwork,
} from '../support/unreliableNetwork';

const STATE_RANKS = { sent: 0, acknowledged: 1, cancelled: 2, resolved: 2 };

const stepsArbitrary = fc.array(
  fc.record({
    fault: faultArbitrary,
    action: fc.constantFrom(
      'raise',
      'cancel',
      'reportSafe',
      'acknowledge',
      'resolve',
    ),
  }),
  { minLength: 1, maxLength: 8 },
);

/** A phone and a model of the server. Each action applies to the latest alert. */
class AlertScenario {
  storedAlerts = new Map();
  raisedIds = [];
  cancelledIds = [];
  safeReportedIds = [];
  stateRanksById = new Map();

  constructor(phone, network) {
    this.phone = phone;
    this.network = network;
    network.handleRoute('POST /alerts', request => this.storeAlert(request));
    network.handleRoute('GET /alerts', () => ({
      data: {
        items: [...this.storedAlerts.values()].reverse(),
        nextCursor: null,
      },
    }));
  }

  storeAlert(request) {
    const { id } = request.body;
    if (this.storedAlerts.has(id)) {
      return createErrorResponse(409, 'duplicate_alert');
    }
    const response = acceptAlert(request);
    this.storedAlerts.set(id, response.data);
    this.network.handleRoute(`POST /alerts/${id}/cancel`, () => ({
      data: this.updateOpenAlert(id, { state: 'cancelled' }),
    }));
    this.network.handleRoute(`POST /alerts/${id}/safe`, () => ({
      data: this.updateOpenAlert(id, { safeReportedAt: new Date().toJSON() }),
    }));
    return response;
  }

  updateOpenAlert(id, changes) {
    const alert = this.storedAlerts.get(id);
    if (isOpenState(alert.state)) {
      this.storedAlerts.set(id, { ...alert, ...changes });
    }
    return this.storedAlerts.get(id);
  }

  listOpenAlerts(ids) {
    return ids
      .map(id => this.storedAlerts.get(id))
      .filter(alert => isOpenState(alert.state));
  }

  async performAction(action) {
    const { phone } = this;
    const id = this.raisedIds.at(-1);
    if (action === 'raise') {
      this.raisedIds.push(await phone.dispatchAction(raiseAlert()));
    } else if (action === 'cancel') {
      await phone.dispatchAction(cancelAlert(id));
      if (selectAlertById(phone.state, id).cancelledAt !== null) {
        this.cancelledIds.push(id);
      }
    } else if (action === 'reportSafe') {
      await phone.dispatchAction(reportSafe(id));
      this.safeReportedIds.push(id);
    } else if (this.storedAlerts.has(id)) {
      const state = action === 'resolve' ? 'resolved' : 'acknowledged';
      await phone.dispatchAction(
        receiveServerAlert(this.updateOpenAlert(id, { state })),
      );
    }
  }

  /** A restart replaces the store, so this is called again after each fault. */
  observeStates() {
    this.unsubscribe?.();
    this.unsubscribe = this.phone.runtime.store.subscribe(() => {
      for (const { id, server } of this.phone.state.alerts.items) {
        const ranks = this.stateRanksById.get(id) ?? [];
        if (server && ranks.at(-1) !== STATE_RANKS[server.state]) {
          this.stateRanksById.set(id, [...ranks, STATE_RANKS[server.state]]);
        }
      }
    });
  }
}

async function runScenario(networkMode, steps) {
  jest.clearAllTimers();
  const phone = await startSignedInPhone();
  const network = new UnreliableNetwork(phone, networkMode);
  const scenario = new AlertScenario(phone, network);
  await scenario.performAction('raise');
  for (const { fault, action } of steps) {
    await network.applyFault(fault);
    scenario.observeStates();
    await scenario.performAction(action);
  }
  await network.restoreNetwork();
  return scenario;
}

function checkProperty(seed, assertOutcome) {
  return fc.assert(
    fc.asyncProperty(networkModeArbitrary, stepsArbitrary, async (...inputs) =>
      assertOutcome(await runScenario(...inputs)),
    ),
    { seed, numRuns: 25 },
  );
}

it('stores each raised alert under its one id', () =>
  checkProperty(1, ({ storedAlerts, raisedIds }) => {
    expect(new Set(storedAlerts.keys())).toEqual(new Set(raisedIds));
  }));

it('leaves no cancelled alert open', () =>
  checkProperty(2, scenario => {
    expect(scenario.listOpenAlerts(scenario.cancelledIds)).toEqual([]);
  }));

it('delivers each safe report of an alert that stays open', () =>
  checkProperty(3, scenario => {
    const alerts = scenario.listOpenAlerts(scenario.safeReportedIds);
    expect(alerts.filter(alert => !alert.safeReportedAt)).toEqual([]);
  }));

it('stops retrying once the network works', () =>
  checkProperty(4, ({ phone }) => {
    expect(selectHasPendingAlertRequest(phone.state)).toBe(false);
  }));

it('never moves a state backwards on the phone', () =>
  checkProperty(5, ({ stateRanksById }) => {
    for (const ranks of stateRanksById.values()) {
      expect(ranks).toEqual([...ranks].sort());
    }
  }));
