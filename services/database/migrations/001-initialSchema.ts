import defaultPrompts from '../../../assets/prompts.json';
import type { ExecuteSql } from '../connection';

// The limits are literals because a released migration must never change.
const STATEMENTS = [
  `CREATE TABLE prompts (
    id TEXT PRIMARY KEY NOT NULL,
    category TEXT NOT NULL
      CHECK (category IN ('frozen', 'vegetables', 'proteins', 'reheating', 'baking')),
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
    hint TEXT NOT NULL CHECK (length(hint) <= 200),
    defaultTitle TEXT NOT NULL,
    defaultHint TEXT NOT NULL,
    isEdited INTEGER GENERATED ALWAYS AS (title <> defaultTitle OR hint <> defaultHint),
    sortOrder INTEGER NOT NULL UNIQUE
  ) STRICT`,

  `CREATE TABLE trials (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    foodKey TEXT NOT NULL,
    foodSearchText TEXT NOT NULL,
    applianceSearchText TEXT NOT NULL,
    food TEXT NOT NULL CHECK (length(food) BETWEEN 1 AND 80),
    applianceLabel TEXT NOT NULL CHECK (length(applianceLabel) <= 60),
    sourceNote TEXT NOT NULL CHECK (length(sourceNote) <= 200),
    temperatureValue REAL NOT NULL,
    temperatureUnit TEXT NOT NULL,
    durationSec INTEGER NOT NULL CHECK (durationSec BETWEEN 30 AND 10800),
    amount TEXT NOT NULL CHECK (length(amount) <= 60),
    startingState TEXT NOT NULL
      CHECK (startingState IN ('frozen', 'refrigerated', 'room_temp', 'other')),
    preheat INTEGER NOT NULL CHECK (preheat IN (0, 1)),
    preheatMin INTEGER CHECK (preheatMin BETWEEN 0 AND 30),
    basketLoad TEXT NOT NULL
      CHECK (basketLoad IN ('single_layer', 'slight_overlap', 'crowded', 'other')),
    midpointAction TEXT NOT NULL
      CHECK (midpointAction IN ('none', 'shake', 'flip', 'rotate', 'other')),
    midpointNote TEXT NOT NULL CHECK (length(midpointNote) <= 120),
    status TEXT NOT NULL DEFAULT 'draft',
    browning INTEGER CHECK (browning BETWEEN 1 AND 5),
    crispness INTEGER CHECK (crispness BETWEEN 1 AND 5),
    centerTexture INTEGER CHECK (centerTexture BETWEEN 1 AND 5),
    isPreferred INTEGER NOT NULL DEFAULT 0 CHECK (isPreferred IN (0, 1)),
    parentTrialId TEXT REFERENCES trials (id) CHECK (parentTrialId <> id),
    rootTrialId TEXT NOT NULL REFERENCES trials (id),
    hasDeletedParent INTEGER NOT NULL DEFAULT 0 CHECK (hasDeletedParent IN (0, 1)),
    promptId TEXT REFERENCES prompts (id),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    completedAt TEXT,
    nextAdjustment TEXT NOT NULL DEFAULT '' CHECK (length(nextAdjustment) <= 500),
    notes TEXT NOT NULL DEFAULT '' CHECK (length(notes) <= 2000),
    CONSTRAINT temperatureInRange CHECK (
      (temperatureUnit = 'C' AND temperatureValue BETWEEN 50 AND 300) OR
      (temperatureUnit = 'F' AND temperatureValue BETWEEN 120 AND 570)
    ),
    CONSTRAINT preheatMinRequiresPreheat CHECK (preheat = 1 OR preheatMin IS NULL),
    CONSTRAINT resultMatchesStatus CHECK (
      (status = 'draft' AND coalesce(browning, crispness, centerTexture, completedAt) IS NULL) OR
      (status = 'completed' AND browning + crispness + centerTexture IS NOT NULL AND completedAt IS NOT NULL)
    ),
    CONSTRAINT preferredRequiresCompleted CHECK (isPreferred = 0 OR status = 'completed')
  ) STRICT`,
  'CREATE UNIQUE INDEX trialsPreferredByFoodKey ON trials (foodKey) WHERE isPreferred = 1',
  'CREATE INDEX trialsPreferredBySequence ON trials (sequence) WHERE isPreferred = 1',
  'CREATE INDEX trialsByStatus ON trials (status)',
  'CREATE INDEX trialsByFoodKey ON trials (foodKey)',
  'CREATE INDEX trialsByFoodSearchText ON trials (foodSearchText)',
  'CREATE INDEX trialsByApplianceSearchText ON trials (applianceSearchText)',
  'CREATE INDEX trialsForSearch ON trials (sequence, status, isPreferred, foodSearchText, applianceSearchText)',
  'CREATE INDEX trialsByParent ON trials (parentTrialId)',
  'CREATE INDEX trialsByRoot ON trials (rootTrialId)',

  `CREATE TABLE snapshots (
    sequence INTEGER PRIMARY KEY,
    form TEXT NOT NULL CHECK (form IN ('setup', 'result')),
    trialId TEXT REFERENCES trials (id) ON DELETE CASCADE,
    input TEXT NOT NULL CHECK (json_valid(input)),
    updatedAt TEXT NOT NULL,
    CONSTRAINT resultRequiresTrial CHECK (form = 'setup' OR trialId IS NOT NULL)
  ) STRICT`,
  "CREATE UNIQUE INDEX snapshotsByKey ON snapshots (form, ifnull(trialId, ''))",
];

export async function createInitialSchema(execute: ExecuteSql): Promise<void> {
  for (const statement of STATEMENTS) {
    await execute(statement);
  }
  for (const [sortOrder, prompt] of defaultPrompts.entries()) {
    const { id, category, title, hint } = prompt;
    await execute(
      `INSERT INTO prompts (id, category, title, hint, defaultTitle, defaultHint, sortOrder)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [id, category, title, hint, title, hint, sortOrder],
    );
  }
}
