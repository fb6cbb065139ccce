import type { Trial, TrialResult, TrialSetup } from '../domain/trial';

export function buildSetup(overrides: Partial<TrialSetup> = {}): TrialSetup {
  return {
    food: 'Wings',
    applianceLabel: '',
    sourceNote: '',
    temperatureValue: 200,
    temperatureUnit: 'C',
    durationSec: 12 * 60,
    amount: '',
    startingState: 'other',
    preheat: false,
    preheatMin: null,
    basketLoad: 'other',
    midpointAction: 'none',
    midpointNote: '',
    ...overrides,
  };
}

export function buildResult(overrides: Partial<TrialResult> = {}): TrialResult {
  return {
    browning: 4,
    crispness: 4,
    centerTexture: 4,
    notes: '',
    nextAdjustment: '',
    ...overrides,
  };
}

export function buildTrial(overrides: Partial<Trial> = {}): Trial {
  return {
    ...buildSetup(),
    id: 'trial',
    sequence: 1,
    status: 'draft',
    browning: null,
    crispness: null,
    centerTexture: null,
    notes: '',
    nextAdjustment: '',
    isPreferred: false,
    parentTrialId: null,
    rootTrialId: 'trial',
    hasDeletedParent: false,
    promptId: null,
    createdAt: '2027-01-06T19:05:00.000Z',
    updatedAt: '2027-01-06T19:05:00.000Z',
    completedAt: null,
    ...overrides,
  };
}
