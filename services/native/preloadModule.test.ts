import { preloadModule } from './preloadModule';

test('loads the module before the getter is called', () => {
  const requireModule = jest.fn();

  preloadModule(requireModule);

  expect(requireModule).toHaveBeenCalledTimes(1);
});

test('the getter returns the module', () => {
  const loadedModule = {};

  expect(preloadModule(() => loadedModule)()).toBe(loadedModule);
});

test('the getter throws the load error', () => {
  const getModule = preloadModule(() => {
    throw new Error('Simulated load failure');
  });

  expect(getModule).toThrow('Simulated load failure');
});
