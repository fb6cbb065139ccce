import { readFileSync } from 'node:fs';
import { fontFamilies } from '../../theme/typography';
import {
  ANDROID_MAIN,
  listXcodeFiles,
  readInfoPlist,
  readText,
  resolvePath,
} from './projectFiles';

describe.each(Object.values(fontFamilies))('%s', fontFamily => {
  const fontFileName = `${fontFamily}.ttf`;
  const licenseFileName = `${fontFamily.split('-')[0]}-OFL.txt`;

  test('is an Android asset with the same bytes as its source', () => {
    const source = readFileSync(resolvePath('assets/fonts', fontFileName));
    const copy = readFileSync(
      resolvePath(ANDROID_MAIN, 'assets/fonts', fontFileName),
    );

    expect(copy.equals(source)).toBe(true);
  });

  test('is a registered iOS resource', () => {
    expect(listXcodeFiles('Resources')).toContain(fontFileName);
    expect(readInfoPlist().UIAppFonts).toContain(fontFileName);
  });

  test('ships with its license on both platforms', () => {
    expect(listXcodeFiles('Resources')).toContain(licenseFileName);
    expect(
      readText(`${ANDROID_MAIN}/assets/custom/${licenseFileName}`),
    ).toContain('SIL OPEN FONT LICENSE');
  });
});
