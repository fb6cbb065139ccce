import BootSplash from 'react-native-bootsplash';
import type { Splash } from '../appServices';

export const splash: Splash = {
  hide: () => BootSplash.hide({ fade: true }),
};
