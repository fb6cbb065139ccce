import type { TrialSetup } from '../../domain/trial';
import type { ExecuteSql } from '../../services/database/connection';
import { updateTrialRow } from '../../services/database/trialRows';
import type { TrialRepository } from '../../services/trialRepository';
import {
  BRANCHES_SAMPLE,
  CHAIN_SAMPLE,
  LONG_TEXT_SAMPLE,
  SIBLINGS_SAMPLE,
} from './extremeSamples';
import { KITCHEN_SAMPLE } from './kitchenSample';
import type { SampleTrial } from './sampleTrial';

const SAMPLES: Record<string, SampleTrial[]> = {
  kitchen: KITCHEN_SAMPLE,
  long: LONG_TEXT_SAMPLE,
  chain: CHAIN_SAMPLE,
  siblings: SIBLINGS_SAMPLE,
  branches: BRANCHES_SAMPLE,
};

const BASE_SETUP: TrialSetup = {
  food: 'Wings',
  applianceLabel: 'Kitchen basket',
  sourceNote: '',
  temperatureValue: 200,
  temperatureUnit: 'C',
  durationSec: 20 * 60,
  amount: '',
  startingState: 'refrigerated',
  preheat: false,
  preheatMin: null,
  basketLoad: 'single_layer',
  midpointAction: 'shake',
  midpointNote: '',
};

const DAY_MS = 24 * 60 * 60 * 1000;

/** Earlier days get a time in the evening. */
function createTimestamp(daysAgo: number): string {
  const date = new Date(Date.now() - daysAgo * DAY_MS);
  if (daysAgo > 0) {
    date.setHours(19, 5);
  }
  return date.toISOString();
}

async function insertSampleTrial(
  sample: SampleTrial,
  parentId: string | undefined,
  trials: TrialRepository,
): Promise<string> {
  const id = parentId
    ? await trials.cloneTrial(parentId)
    : await trials.createTrial(BASE_SETUP);
  const detail = await trials.findTrialDetail(id);
  await trials.updateSetup(id, { ...detail!.trial, ...sample.setup });
  if (sample.result) {
    await trials.saveResult(id, {
      notes: '',
      nextAdjustment: '',
      ...sample.result,
    });
  }
  if (sample.isPreferred) {
    await trials.markPreferred(id);
  }
  return id;
}

export async function insertSample(
  name: string,
  trials: TrialRepository,
  execute: ExecuteSql,
): Promise<void> {
  const samples = SAMPLES[name];
  if (!samples) {
    throw new Error(
      `Unknown sample "${name}"; expected one of ${Object.keys(SAMPLES).join(', ')}`,
    );
  }

  const idsByKey = new Map<string, string>();
  const deletedIds: string[] = [];
  for (const sample of samples) {
    const id = await insertSampleTrial(
      sample,
      sample.cloneOf && idsByKey.get(sample.cloneOf),
      trials,
    );
    const timestamp = createTimestamp(sample.daysAgo);
    await updateTrialRow(execute, id, {
      createdAt: timestamp,
      completedAt: sample.result ? timestamp : null,
    });
    idsByKey.set(sample.key ?? id, id);
    if (sample.isDeleted) {
      deletedIds.push(id);
    }
  }
  for (const id of deletedIds) {
    await trials.deleteTrial(id);
  }
}
