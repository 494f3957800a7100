import {StackActions} from '@react-navigation/native';
import {renderHook} from '@testing-library/react-native';
import {ServicesContext} from 'src/services/ServicesContext';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {buildIncomingFile} from 'test/files';
import {advanceTime} from 'test/jest/renderScene';
import {useIncomingFiles} from './useIncomingFiles';

const FIRST_FILE = buildIncomingFile('first');
const SECOND_FILE = buildIncomingFile('second');

function renderIncomingFiles() {
  const services = createFakeServices();
  const actions = [];
  const {rerender} = renderHook(useIncomingFiles, {
    initialProps: null,
    wrapper: ({children}) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  async function provideNavigation() {
    rerender({dispatch: action => actions.push(action)});
    await advanceTime();
  }
  return {incomingFiles: services.incomingFiles, actions, provideNavigation};
}

function buildPushAction(file) {
  return StackActions.push('Import', {file});
}

test('a file that launched the app opens once the navigator is ready', async () => {
  const {incomingFiles, actions, provideNavigation} = renderIncomingFiles();
  incomingFiles.receiveFile(FIRST_FILE);
  await provideNavigation();
  expect(actions).toEqual([buildPushAction(FIRST_FILE)]);
});

test('a file that arrives while the app runs opens at once', async () => {
  const {incomingFiles, actions, provideNavigation} = renderIncomingFiles();
  await provideNavigation();
  incomingFiles.receiveFile(FIRST_FILE);
  await advanceTime();
  expect(actions).toEqual([buildPushAction(FIRST_FILE)]);
});

test('the first of several queued files is on top', async () => {
  const {incomingFiles, actions, provideNavigation} = renderIncomingFiles();
  incomingFiles.receiveFile(FIRST_FILE);
  incomingFiles.receiveFile(SECOND_FILE);
  await provideNavigation();
  expect(actions).toEqual([SECOND_FILE, FIRST_FILE].map(buildPushAction));
});

test('a failure to read the queue opens as an unreadable file', async () => {
  const {incomingFiles, actions, provideNavigation} = renderIncomingFiles();
  jest
    .spyOn(incomingFiles, 'takePendingFiles')
    .mockRejectedValue(new Error('EACCES'));
  await provideNavigation();
  expect(actions).toEqual([buildPushAction({status: 'unreadable'})]);
});
