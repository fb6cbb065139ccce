import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import type { Settings } from '../../domain/settings';
import type { TrialResult, TrialSetup } from '../../domain/trial';
import { resetTrialList } from '../../stores/trialListStore';
import { buildResult, buildSetup } from '../factories';
import { openMemoryStorage } from '../memoryStorage';
import { waitForIdle } from './interactions';

function createSettingsStore() {
  let settings: Settings | null = null;
  return {
    read: jest.fn(() => settings),
    write: jest.fn((nextSettings: Settings) => {
      settings = nextSettings;
    }),
  };
}

/** The whole App over in-memory services, with the repositories for seeding. */
async function createTestApp() {
  const memory = await openMemoryStorage();
  const { trials } = memory;
  const services = {
    storage: memory.storage,
    settingsStore: createSettingsStore(),
    haptics: { playTick: jest.fn() },
    splash: { hide: jest.fn(async () => {}) },
  };

  async function launch() {
    render(<App services={services} />);
    await waitForIdle();
  }

  /** Ends the process without letting it write, then launches again. */
  async function relaunch() {
    memory.failures.write = true;
    screen.unmount();
    await waitForIdle();
    memory.failures.write = false;
    resetTrialList();
    await launch();
  }

  function addDraft(setup?: Partial<TrialSetup>) {
    return trials.createTrial(buildSetup(setup));
  }

  async function addCompleted(
    setup?: Partial<TrialSetup>,
    result?: Partial<TrialResult>,
  ) {
    const trialId = await addDraft(setup);
    await trials.saveResult(trialId, buildResult(result));
    return trialId;
  }

  async function addPreferred(setup?: Partial<TrialSetup>) {
    const trialId = await addCompleted(setup);
    await trials.markPreferred(trialId);
    return trialId;
  }

  async function getTrial(trialId: string) {
    return (await trials.findTrialDetail(trialId))!.trial;
  }

  async function addClone(parentId: string, changes?: Partial<TrialSetup>) {
    const trialId = await trials.cloneTrial(parentId);
    await trials.updateSetup(trialId, {
      ...(await getTrial(trialId)),
      ...changes,
    });
    return trialId;
  }

  /** The first page of stored trials, newest first. */
  async function listTrials() {
    return (
      await trials.listTrials({ filter: 'all', searchText: '', cursor: null })
    ).trials;
  }

  return {
    ...memory,
    ...services,
    launch,
    relaunch,
    addDraft,
    addCompleted,
    addPreferred,
    addClone,
    getTrial,
    listTrials,
  };
}

/** Returns an object that holds a new test app in each test of the file. */
export function setUpTestApp() {
  const app = {} as Awaited<ReturnType<typeof createTestApp>>;
  beforeEach(async () => {
    Object.assign(app, await createTestApp());
  });
  return app;
}
