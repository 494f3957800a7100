import fc from 'fast-check';
import {createSqliteRepositories} from 'src/adapters/sqlite/createSqliteRepositories';
import {createAppStore} from 'src/data/redux/createAppStore';
import {changeReceiver, deleteAction} from 'src/domain/editor/editActions';
import {updateDefenceSettings} from 'src/domain/editor/editDefence';
import {mirrorFlow} from 'src/domain/editor/mirrorFlow';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';
import {buildFlow, buildParalela} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {openNodeDatabase} from 'test/jest/openNodeDatabase';
import {createRandom} from 'test/random';
import {applyRandomEdit, pickInitialFlow} from 'test/randomEdits';
import {
  boardOpened,
  selectBoardFlow,
  selectCanRedo,
  selectCanUndo,
} from './boardSlice';
import {closeBoard, editFlow, redoEdit, undoEdit} from './boardThunks';

const PROPERTY_OPTIONS = {seed: 2027, numRuns: 30};
const EDIT_COUNT = 40;

function openStore(flow) {
  const store = createAppStore(createFakeServices());
  store.dispatch(
    boardOpened({sessionId: 'session-1', flow, isPersistent: false}),
  );
  return {...store, getFlow: () => selectBoardFlow(store.getState())};
}

/** Applies random edits and returns the store with each state that it went through. */
function editRandomly(seed) {
  const random = createRandom(seed);
  const store = openStore(pickInitialFlow(random));
  const flows = [store.getFlow()];
  while (flows.length <= EDIT_COUNT) {
    store.dispatch(editFlow(flow => applyRandomEdit(flow, random)));
    flows.push(store.getFlow());
  }
  return {store, flows};
}

test('redo restores an undone edit', () => {
  const store = openStore(buildParalela());
  store.dispatch(editFlow(flow => deleteAction(flow, 3)));
  store.dispatch(undoEdit());
  store.dispatch(redoEdit());
  expect(store.getFlow().actions).toHaveLength(3);
});

test('a new edit clears the redo stack', () => {
  const store = openStore(buildParalela());
  store.dispatch(editFlow(mirrorFlow));
  store.dispatch(undoEdit());
  store.dispatch(editFlow(flow => deleteAction(flow, 3)));
  expect(selectCanRedo(store.getState())).toBe(false);
});

test('undo leaves the view, the grid and the sliders unchanged', () => {
  const store = openStore(buildParalela());
  store.dispatch(editFlow(mirrorFlow));
  store.dispatch(
    editFlow(flow =>
      updateDefenceSettings(
        {...flow, viewRange: 'goal', gridOn: true},
        {cover: 90},
      ),
    ),
  );
  store.dispatch(undoEdit());
  expect(store.getFlow()).toMatchObject({
    viewRange: 'goal',
    gridOn: true,
    defenceSettings: {cover: 90},
  });
});

test('a rejected edit adds no undo step', () => {
  const store = openStore(buildParalela());
  store.dispatch(editFlow(flow => changeReceiver(flow, 0, 'red-0')));
  expect(selectCanUndo(store.getState())).toBe(false);
});

test('closing an earlier session leaves the current one open', () => {
  const store = openStore(buildFlow());
  store.dispatch(closeBoard('session-0'));
  expect(store.getFlow()).not.toBeNull();
});

describe('random edits', () => {
  test('undoing them all restores the flow', () => {
    fc.assert(
      fc.property(fc.nat(), seed => {
        const {store, flows} = editRandomly(seed);
        while (selectCanUndo(store.getState())) {
          store.dispatch(undoEdit());
        }
        expect({...store.getFlow(), updatedAt: 0}).toEqual({
          ...flows[0],
          updatedAt: 0,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('every state saves to SQLite and reloads unchanged', async () => {
    const repositories = createSqliteRepositories(async () =>
      openNodeDatabase(),
    );
    await repositories.open();
    await fc.assert(
      fc.asyncProperty(fc.nat(), async seed => {
        for (const flow of editRandomly(seed).flows) {
          await repositories.flows.save(flow);
          expect((await repositories.flows.findByIds([flow.id])).items).toEqual(
            [flow],
          );
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('every state simulates to finite tracks in time order', () => {
    const isSound = ({timesMs, xs, ys}) =>
      timesMs.every(
        (tMs, index) =>
          Number.isFinite(tMs + xs[index] + ys[index]) &&
          tMs >= (timesMs[index - 1] ?? 0),
      );
    fc.assert(
      fc.property(fc.nat(), seed => {
        const tracks = editRandomly(seed).flows.flatMap(flow =>
          Object.values(simulateFlow(flow).tracks),
        );
        expect(tracks.filter(track => !isSound(track))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
