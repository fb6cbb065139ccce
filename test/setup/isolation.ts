import { cleanup } from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import { resetTrialList } from '../../stores/trialListStore';

let consoleSpies: jest.SpyInstance[];

// WebAssembly must load before the timers are faked.
beforeAll(() => initSqlJs());

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 18, 40) });
  resetTrialList();
  // NativeWind prints its upgrade warnings with console.log.
  consoleSpies = (['log', 'warn', 'error'] as const).map(method =>
    jest.spyOn(console, method).mockImplementation(),
  );
});

// Console output fails the test, unless the test has cleared the spy.
afterEach(() => {
  cleanup();
  const output = consoleSpies.flatMap(spy => spy.mock.calls);
  consoleSpies.forEach(spy => spy.mockRestore());
  jest.clearAllTimers();
  jest.useRealTimers();
  expect(output).toEqual([]);
});
