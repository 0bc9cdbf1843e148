import {
  fakeBackgroundFetchModule,
  runHeadlessTask,
} from '../../../tests/support/native/fakeNativeModules';
import { DeviceEventEmitter, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { installFakeSystem } from '../../../tests/support/fakeSystem';
import { flushUpdates } from '../../../tests/support/time';
import { createBackgroundFetchScheduler } from './backgroundFetchScheduler';

const TASK_ID = 'fetch-1';

function registerTask() {
  const task = jest.fn(() => Promise.resolve());
  const recordError = jest.fn();
  createBackgroundFetchScheduler({ setDeviceId: jest.fn(), recordError }).registerTask(task);
  return { task, recordError };
}

describe('background fetch scheduler', () => {
  it('runs the task when the system grants background time', async () => {
    const { task } = registerTask();

    await flushUpdates(() => DeviceEventEmitter.emit('fetch', { taskId: TASK_ID }));

    expect(task).toHaveBeenCalledTimes(1);
  });

  it('runs the task in a headless launch', async () => {
    const { task } = registerTask();

    await runHeadlessTask('BackgroundFetch', { taskId: TASK_ID });

    expect(task).toHaveBeenCalledTimes(1);
  });

  it('signals completion when the task fails', async () => {
    const { task } = registerTask();
    task.mockRejectedValueOnce(new Error('Storage is full'));

    await runHeadlessTask('BackgroundFetch', { taskId: TASK_ID });

    expect(fakeBackgroundFetchModule.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('signals completion without running the task on a timeout', async () => {
    const { task } = registerTask();

    await runHeadlessTask('BackgroundFetch', { taskId: TASK_ID, timeout: true });

    expect(task).not.toHaveBeenCalled();
    expect(fakeBackgroundFetchModule.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('reports a configuration failure', async () => {
    const error = new Error('Scheduling failed');
    fakeBackgroundFetchModule.configure.mockRejectedValueOnce(error);

    const { recordError } = registerTask();
    await flushUpdates();

    expect(recordError).toHaveBeenCalledWith(error);
  });

  it('reports no error when the user has turned off background refresh', async () => {
    fakeBackgroundFetchModule.configure.mockRejectedValueOnce(new Error('Denied'));
    fakeBackgroundFetchModule.status.mockResolvedValueOnce(BackgroundFetch.STATUS_DENIED);

    const { recordError } = registerTask();
    await flushUpdates();

    expect(recordError).not.toHaveBeenCalled();
  });
});

describe('background fetch scheduler on Android', () => {
  beforeAll(() => Object.assign(Platform, { OS: 'android' }));
  afterAll(() => Object.assign(Platform, { OS: 'ios' }));

  it('leaves the running job scheduled in a headless launch', () => {
    installFakeSystem(true, 'background');

    registerTask();

    expect(fakeBackgroundFetchModule.configure).not.toHaveBeenCalled();
  });

  it('schedules the job when the user launches the app', () => {
    installFakeSystem(true, 'active');

    registerTask();

    expect(fakeBackgroundFetchModule.configure).toHaveBeenCalledTimes(1);
  });

  it('schedules the job once when the app is opened after a headless launch', () => {
    const system = installFakeSystem(true, 'background');
    registerTask();

    system.setAppState('active');
    system.setAppState('background');
    system.setAppState('active');

    expect(fakeBackgroundFetchModule.configure).toHaveBeenCalledTimes(1);
  });
});
