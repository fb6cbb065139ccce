import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';

export const compiledCss = readFileSync(
  path.join(__dirname, `../../build/styles/${Platform.OS}.css`),
  'utf8',
);

export function isCompiledClass(className: string): boolean {
  const selector = `.${className.replace(/[.:]/g, '\\$&')}`;
  return [' ', ':'].some(suffix => compiledCss.includes(selector + suffix));
}
