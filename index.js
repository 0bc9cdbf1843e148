import { AppRegistry } from 'react-native';
import { requireApiUrl } from '@data/platform/apiUrl';
import { createCrashlyticsReporter } from '@data/platform/crashlyticsReporter';
import { createPhoneServices } from '@data/platform/phoneServices';
import { createServerClock } from '@domain/serverClock';
import { createApp } from '@ui/app/createApp';
import { notificationFormatter } from '@ui/shared/format/notificationFormatter';
import { name as appName } from './app.json';

const { getCurrentTime, recordServerTime } = createServerClock();
const services = createPhoneServices({
  crashReporter: createCrashlyticsReporter(),
  apiUrl: requireApiUrl(),
  getCurrentTime,
  notificationFormatter,
});
const App = createApp({ ...services, recordServerTime });

AppRegistry.registerComponent(appName, () => App);
