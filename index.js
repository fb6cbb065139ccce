import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createSqlStorage } from './services/database/sqlStorage';
import { haptics } from './services/native/haptics';
import { createMmkvSettingsStore } from './services/native/mmkvSettingsStore';
import { createOpSqliteDriver } from './services/native/opSqliteDriver';
import { splash } from './services/native/splash';

/** @type {import('./services/appServices').AppServices} */
const services = {
  storage: createSqlStorage(createOpSqliteDriver()),
  settingsStore: createMmkvSettingsStore(),
  haptics,
  splash,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
