import sharp from 'sharp';
import { palettes } from '../../theme/colors';
import { ANDROID_MAIN, readText, readXml, resolvePath } from './projectFiles';

function readAndroidColors(resourcePath) {
  const { resources } = readXml(`${ANDROID_MAIN}/res/${resourcePath}`);
  return Object.fromEntries(
    resources.color.map(color => [color.name, color['#text'].toUpperCase()]),
  );
}

function readIosColors(colorSetName) {
  const { colors } = JSON.parse(
    readText(
      `ios/Crispbook/Colors.xcassets/${colorSetName}.colorset/Contents.json`,
    ),
  );
  return Object.fromEntries(
    colors.map(({ appearances, color }) => {
      const { red, green, blue } = color.components;
      const hex = `#${red}${green}${blue}`.replaceAll('0x', '');
      return [appearances?.[0].value ?? 'light', hex];
    }),
  );
}

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('the Android %s colors equal the theme', (scheme, directory) => {
  const palette = palettes[scheme];

  expect(readAndroidColors(`${directory}/palette.xml`)).toEqual({
    palette_background: palette.background,
    palette_surface: palette.surface,
    palette_border: palette.border,
    palette_foreground: palette.foreground,
    palette_primary: palette.primary,
  });
});

test.each([
  ['AccentColor', 'primary'],
  ['WindowBackground', 'background'],
])('the iOS %s equals the %s token', (colorSetName, token) => {
  expect(readIosColors(colorSetName)).toEqual({
    light: palettes.light[token],
    dark: palettes.dark[token],
  });
});

test('the Android splash and icon are on the light primary color', () => {
  expect(readAndroidColors('values/colors.xml')).toEqual({
    bootsplash_background: palettes.light.primary,
    ic_launcher_background: palettes.light.primary,
  });
});

test('the iOS icon is 1024 pixels square with no alpha channel', async () => {
  const icon = sharp(
    resolvePath('ios/Crispbook/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );

  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the adaptive icon is inside the 66 dp safe zone', async () => {
  const layerSize = 108;
  const center = (layerSize - 1) / 2;
  const alphaValues = await sharp(
    resolvePath(ANDROID_MAIN, 'res/mipmap-mdpi/ic_launcher_foreground.png'),
  )
    .extractChannel('alpha')
    .raw()
    .toBuffer();

  const visibleRadii = [...alphaValues.keys()]
    .filter(index => alphaValues[index] > 0)
    .map(index =>
      Math.hypot(
        (index % layerSize) - center,
        Math.floor(index / layerSize) - center,
      ),
    );

  expect(alphaValues).toHaveLength(layerSize * layerSize);
  expect(Math.max(...visibleRadii)).toBeLessThanOrEqual(33);
});
