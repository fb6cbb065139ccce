/**
 * Calls `requireModule` now and returns a getter that returns the module or
 * rethrows its load error.
 *
 * Call this while index.js is evaluated. After that, Metro reports an error
 * from `require()` or `import()` as fatal, and no `catch` receives it.
 */
export function preloadModule<Module>(
  requireModule: () => Module,
): () => Module {
  try {
    const loadedModule = requireModule();
    return () => loadedModule;
  } catch (error) {
    return () => {
      throw error;
    };
  }
}
