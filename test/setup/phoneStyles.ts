import {
  getWarnings,
  registerCSS,
  setupAllComponents,
} from 'react-native-css-interop/test';
import { compiledCss } from '../support/compiledStyles';

beforeEach(() => {
  setupAllComponents();
  registerCSS(compiledCss, {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-'],
  });
});

// A warning names a rendered class whose CSS has no phone equivalent.
afterEach(() => {
  expect(Object.fromEntries(getWarnings())).toEqual({});
});
