import initSqlJs from 'sql.js';
import { createMemoryDriver } from '../../dev/standIns/memoryDriver';
import { createSqlStorage } from '../../services/database/sqlStorage';
import { buildResult, buildSetup } from '../factories';
import { dumpDatabase, openTestLog } from '../fixtures/testLog';

const INJECTED_MESSAGE = 'Injected failure';
const NEW_TRIAL_KEY = { form: 'setup', trialId: null };
const TOFU = buildSetup({ food: 'Tofu' });

let initialBytes;
let rootId;
let childId;
let draftId;

/** Each write has as many rows to change as possible in the initial log. */
const WRITES = {
  createTrial: ({ trials }) => trials.createTrial(TOFU),
  'updateSetup with replace': ({ trials }) =>
    trials.updateSetup(rootId, TOFU, 'replace'),
  'updateSetup with keepCurrent': ({ trials }) =>
    trials.updateSetup(rootId, TOFU, 'keepCurrent'),
  saveResult: ({ trials }) => trials.saveResult(draftId, buildResult()),
  cloneTrial: ({ trials }) => trials.cloneTrial(childId),
  markPreferred: ({ trials }) => trials.markPreferred(childId),
  unmarkPreferred: ({ trials }) => trials.unmarkPreferred(rootId),
  'deleteTrial of a root': ({ trials }) => trials.deleteTrial(rootId),
  'deleteTrial of a clone': ({ trials }) => trials.deleteTrial(childId),
  updatePrompt: ({ prompts }) =>
    prompts.updatePrompt('veg-01', { title: 'Sprouts', hint: '' }),
  restorePrompt: ({ prompts }) => prompts.restorePrompt('frz-01'),
  restoreAllPrompts: ({ prompts }) => prompts.restoreAllPrompts(),
  saveSnapshot: ({ snapshots }) =>
    snapshots.saveSnapshot(NEW_TRIAL_KEY, { food: 'Bacon' }),
  deleteSnapshot: ({ snapshots }) => snapshots.deleteSnapshot(NEW_TRIAL_KEY),
  resetAll: repositories => repositories.resetAll(),
};

beforeAll(async () => {
  const log = await openTestLog();
  await log.createPreferred(TOFU);
  rootId = await log.createPreferred();
  childId = await log.trials.cloneTrial(rootId);
  await log.trials.saveResult(childId, buildResult());
  draftId = await log.trials.cloneTrial(childId);
  await log.prompts.updatePrompt('frz-01', { title: 'Chips', hint: '' });
  await log.snapshots.saveSnapshot(NEW_TRIAL_KEY, {});
  await log.snapshots.saveSnapshot({ form: 'setup', trialId: rootId }, {});
  await log.snapshots.saveSnapshot({ form: 'result', trialId: draftId }, {});
  initialBytes = log.exportBytes();
});

/** Records statements, and fails the one at `fault.index` instead of running it. */
async function createFaultyStorage(bytes?) {
  const driver = createMemoryDriver(await initSqlJs(), bytes?.slice());
  const connection = await driver.openConnection();
  const fault = { statements: [], index: -1 };

  async function execute(sql, parameters) {
    fault.statements.push(sql);
    if (fault.statements.length - 1 === fault.index) {
      throw new Error(INJECTED_MESSAGE);
    }
    return connection.execute(sql, parameters);
  }

  const storage = createSqlStorage({
    ...driver,
    openConnection: async () => ({ ...connection, execute }),
  });
  return { storage, fault, dump: () => dumpDatabase(driver.database) };
}

async function prepareWrite(name) {
  const { storage, fault, dump } = await createFaultyStorage(initialBytes);
  const repositories = await storage.open();
  fault.statements = [];
  return { fault, dump, run: () => WRITES[name](repositories) };
}

async function prepareMigration() {
  const { storage, fault, dump } = await createFaultyStorage();
  return { fault, dump, run: () => storage.open() };
}

async function listStatements(prepare) {
  const { fault, run } = await prepare();
  await run();
  return fault.statements;
}

test.each([
  ['the migration', prepareMigration],
  ...Object.keys(WRITES).map(name => [name, () => prepareWrite(name)]),
])(
  '%s changes nothing when a statement fails, and then succeeds',
  async (_name, prepare) => {
    const commitIndex = (await listStatements(prepare)).indexOf('COMMIT');
    expect(commitIndex).toBeGreaterThan(1);

    for (let index = 0; index <= commitIndex; index++) {
      const { fault, dump, run } = await prepare();
      const before = dump();
      fault.index = index;

      await expect(run()).rejects.toThrow(INJECTED_MESSAGE);
      expect(dump()).toEqual(before);

      await run();
      expect(dump()).not.toEqual(before);
    }
  },
);

test.each(['deleteTrial of a root', 'resetAll'])(
  '%s stays committed when the compaction fails',
  async name => {
    const statements = await listStatements(() => prepareWrite(name));
    const firstIndex = statements.indexOf('COMMIT') + 1;
    expect(statements.slice(firstIndex)).toContain('VACUUM');
    const successfulWrite = await prepareWrite(name);
    await successfulWrite.run();

    for (let index = firstIndex; index < statements.length; index++) {
      const { fault, dump, run } = await prepareWrite(name);
      fault.index = index;

      await run();

      expect(dump()).toEqual(successfulWrite.dump());
    }
  },
);
