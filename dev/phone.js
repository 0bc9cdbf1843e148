import { AppRegistry } from 'react-native';
import { createPhoneServices } from '@data/platform/phoneServices';
import { createApp } from '@ui/app/createApp';
import { notificationFormatter } from '@ui/shared/format/notificationFormatter';
import { name as appName } from '../app.json';
import { getDevServerUrls } from './devServerUrls';
import { createConsoleCrashReporter } from './fakes/consoleCrashReporter';
import { createSimulatedClock } from './fakes/simulatedClock';

const { apiUrl, controlsUrl } = getDevServerUrls();
const clock = createSimulatedClock(controlsUrl);
void clock.synchronize();

const services = createPhoneServices({
  crashReporter: createConsoleCrashReporter(),
  apiUrl,
  getCurrentTime: clock.getCurrentTime,
  notificationFormatter,
});
const App = createApp(services);

AppRegistry.registerComponent(appName, () => App);
