import {boardOpened} from 'src/data/redux/board/boardSlice';
import {closeBoard, editFlow} from 'src/data/redux/board/boardThunks';
import {createAppStore} from 'src/data/redux/createAppStore';
import {loadFlows} from 'src/data/redux/library/itemThunks';
import {buildFlow} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {saveDrafts} from './autosave';
import {flowDrafted, selectHasSaveError} from './draftsSlice';

function setUpStore() {
  const services = createFakeServices();
  const flow = buildFlow();
  const readStoredTitle = async () =>
    (await services.repositories.flows.findByIds([flow.id])).items[0]?.title;
  const writeBatch = services.repositories.saveBatch;
  const saveBatch = jest.spyOn(services.repositories, 'saveBatch');
  const store = createAppStore(services);
  const draftTitle = title => store.dispatch(flowDrafted({...flow, title}));
  return {store, flow, saveBatch, writeBatch, draftTitle, readStoredTitle};
}

beforeEach(() => jest.useFakeTimers());

test('a burst of edits is written twice, ending with the last edit', async () => {
  const {saveBatch, draftTitle, readStoredTitle} = setUpStore();
  for (const title of ['a', 'b', 'c', 'd']) {
    draftTitle(title);
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.advanceTimersByTimeAsync(1000);
  expect([saveBatch.mock.calls.length, await readStoredTitle()]).toEqual([
    2,
    'd',
  ]);
});

test('a slow write does not overwrite a newer one', async () => {
  const {saveBatch, writeBatch, draftTitle, readStoredTitle} = setUpStore();
  saveBatch.mockImplementationOnce(batch =>
    new Promise(resolve => setTimeout(resolve, 2000)).then(() =>
      writeBatch(batch),
    ),
  );
  draftTitle('old');
  await jest.advanceTimersByTimeAsync(500);
  draftTitle('new');
  await jest.advanceTimersByTimeAsync(5000);
  expect(await readStoredTitle()).toBe('new');
});

test('after a failed write, the flow still loads from memory', async () => {
  const {store, flow, saveBatch, draftTitle} = setUpStore();
  saveBatch.mockRejectedValue(new Error('disk full'));
  draftTitle('unsaved');
  await jest.advanceTimersByTimeAsync(1000);
  expect(await store.dispatch(loadFlows([flow.id]))).toMatchObject([
    {title: 'unsaved'},
  ]);
});

test('a retry writes the draft and clears the error', async () => {
  const {store, saveBatch, draftTitle, readStoredTitle} = setUpStore();
  saveBatch.mockRejectedValueOnce(new Error('disk full'));
  draftTitle('unsaved');
  await jest.advanceTimersByTimeAsync(1000);
  await store.dispatch(saveDrafts());
  expect([
    await readStoredTitle(),
    selectHasSaveError(store.getState()),
  ]).toEqual(['unsaved', false]);
});

test('closing the Board writes an edit without waiting for the throttle', async () => {
  const {store, flow, readStoredTitle} = setUpStore();
  store.dispatch(
    boardOpened({sessionId: 'session-1', flow, isPersistent: true}),
  );
  for (const title of ['first', 'second']) {
    store.dispatch(editFlow(current => ({...current, title})));
    await jest.advanceTimersByTimeAsync(1);
  }
  store.dispatch(closeBoard('session-1'));
  await jest.advanceTimersByTimeAsync(1);
  expect(await readStoredTitle()).toBe('second');
});
