import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './colors';

/** Colors of the current scheme, for props that cannot take a class name. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
