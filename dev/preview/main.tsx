import { createRoot } from 'react-dom/client';
import { createApp } from '@ui/app/createApp';
import { createConsoleCrashReporter } from '../fakes/consoleCrashReporter';
import { createFakeBackgroundScheduler } from '../fakes/fakeBackgroundScheduler';
import { createSimulatedClock } from '../fakes/simulatedClock';
import { createPreviewPushService, installShareDialog } from './browserStandIns';
import { createControlsClient } from './controls/controlsClient';
import { PreviewPage } from './PreviewPage';

const parameters = new URLSearchParams(location.search);
const apiUrl = parameters.get('api') ?? `http://${location.hostname}:3000`;
const controlsUrl = parameters.get('controls') ?? `http://${location.hostname}:3001`;

async function startPreview(container: Element) {
  const clock = createSimulatedClock(controlsUrl);
  await clock.synchronize();
  installShareDialog();

  const pushService = createPreviewPushService(parameters);
  const App = createApp({
    apiUrl,
    platform: 'ios',
    pushService,
    crashReporter: createConsoleCrashReporter(),
    backgroundScheduler: createFakeBackgroundScheduler(),
    getCurrentTime: clock.getCurrentTime,
  });

  createRoot(container).render(
    <PreviewPage
      controls={createControlsClient(controlsUrl, clock.synchronize)}
      pushService={pushService}
    >
      <App />
    </PreviewPage>,
  );
}

void startPreview(document.getElementById('root') ?? document.body);
