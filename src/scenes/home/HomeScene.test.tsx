import {act, fireEvent, screen} from '@testing-library/react-native';
import {flowDrafted} from 'src/data/redux/drafts/draftsSlice';
import {refreshQueries} from 'src/data/redux/library/libraryApi';
import {buildEntry, buildFlow, buildNote} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {
  buildFlows,
  failDraftWrites,
  getCardTitles,
  listStoredItems,
  renderHome,
} from 'test/jest/homeDriver';
import {advanceTime, pressControl} from 'test/jest/renderScene';

describe('states', () => {
  test('a spinner shows while the list loads', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.flows, 'list')
      .mockReturnValue(new Promise(() => {}));
    await renderHome({}, services);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test.each([
    ['flows', 'list'],
    ['flows', 'listTags'],
    ['folders', 'list'],
  ])('a failed %s.%s recovers on retry', async (repository, method) => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories[repository], method)
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderHome({flows: buildFlows(1)}, services);
    await pressControl('Try again');
    expect(getCardTitles()).toEqual(['Play 1']);
  });

  test.each([
    ['Flows', 'No flows yet'],
    ['Notes', 'No notes yet'],
  ])('the empty %s tab says "%s"', async (tab, expectedTitle) => {
    await renderHome();
    await pressControl(tab, 'radio');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test.each([
    ['Team', {name: 'Team'}],
    ['Settings', {name: 'Settings'}],
    ['0/10 flows', {name: 'Store'}],
    ['New flow', {name: 'NewFlow', params: {folderId: null}}],
    ['Browse drill samples', {name: 'Samples', params: {kind: 'practice'}}],
  ])('"%s" opens its route', async (label, expectedRoute) => {
    const {navigation} = await renderHome();
    await pressControl(label);
    expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('a flow card opens the Board', async () => {
    const {navigation} = await renderHome({flows: [buildFlow({id: 'flow'})]});
    fireEvent.press(screen.getByText('Test play'));
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Board',
      params: {flowId: 'flow'},
    });
  });

  test('a note card opens the Note Editor', async () => {
    const {navigation} = await renderHome({notes: [buildNote({id: 'note'})]});
    await pressControl('Notes', 'radio');
    fireEvent.press(screen.getByText('Test note'));
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'NoteEditor',
      params: {noteId: 'note'},
    });
  });
});

describe('creating', () => {
  test('"New flow" opens the upgrade sheet at the cap', async () => {
    await renderHome({flows: buildFlows(10)});
    await pressControl('New flow');
    expect(screen.getByText('Your playbook is full')).toBeOnTheScreen();
  });

  test('"New note" stores a note and opens it, also at the flow cap', async () => {
    const {services, navigation} = await renderHome({flows: buildFlows(10)});
    await pressControl('Notes', 'radio');
    await pressControl('New note');
    const [note] = await listStoredItems(services.repositories.notes);
    expect(navigation.getCurrentRoute()?.params).toEqual({noteId: note.id});
  });

  test('a double tap on "New note" creates one note', async () => {
    const {services} = await renderHome();
    await pressControl('Notes', 'radio');
    const button = screen.getByRole('button', {name: 'New note'});
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(600);
    expect(await listStoredItems(services.repositories.notes)).toHaveLength(1);
  });
});

describe('flow counter', () => {
  test('received flows are not counted', async () => {
    await renderHome({flows: [...buildFlows(2), buildFlow({received: true})]});
    expect(screen.getByText('2/10 flows')).toBeOnTheScreen();
  });

  test('an unsaved flow is counted', async () => {
    const {services, store} = await renderHome({flows: buildFlows(1)});
    failDraftWrites(services);
    await act(async () => store.dispatch(flowDrafted(buildFlow())));
    await advanceTime();
    expect(screen.getByText('2/10 flows')).toBeOnTheScreen();
  });

  test('an unsaved edit of a stored flow is counted once', async () => {
    const flow = buildFlow();
    const {services, store} = await renderHome({flows: [flow]});
    failDraftWrites(services);
    await act(async () => store.dispatch(flowDrafted(flow)));
    await advanceTime();
    expect(screen.getByText('1/10 flows')).toBeOnTheScreen();
  });

  test('the counter is hidden with unlimited flows', async () => {
    await renderHome({}, createFakeServices({unlimitedFlows: true}));
    expect(screen.queryByText('0/10 flows')).toBeNull();
  });
});

describe('cards', () => {
  test('pinned flows come first, then the most recently updated', async () => {
    await renderHome({
      flows: [
        buildFlow({title: 'Older', updatedAt: 2}),
        buildFlow({title: 'Newer', updatedAt: 3}),
        buildFlow({title: 'Pinned', updatedAt: 1, pinned: true}),
      ],
    });
    expect(getCardTitles()).toEqual(['Pinned', 'Newer', 'Older']);
  });

  test('only a received flow has the badge', async () => {
    await renderHome({flows: [buildFlow(), buildFlow({received: true})]});
    expect(screen.getAllByText('Received')).toHaveLength(1);
  });

  test('tags that do not fit are counted', async () => {
    await renderHome({flows: [buildFlow({tags: ['a', 'b', 'c', 'd', 'e']})]});
    expect(screen.getByText('+3')).toBeOnTheScreen();
  });

  test('a note card shows its total minutes', async () => {
    const entries = [10, 15, 5].map(minutes => buildEntry({minutes}));
    await renderHome({notes: [buildNote({entries})]});
    await pressControl('Notes', 'radio');
    expect(screen.getByText('30')).toBeOnTheScreen();
  });

  test('the time since the last update advances', async () => {
    await renderHome({flows: [buildFlow()]});
    await advanceTime(120_000);
    expect(
      screen.getByText('Tactics · 0 actions · 2 min ago'),
    ).toBeOnTheScreen();
  });
});

describe('returning from the Board', () => {
  const flow = buildFlow({title: 'Old title'});

  async function editOnBoard({navigation, store}, editedFlow) {
    act(() => navigation.navigate('Board', {flowId: editedFlow.id}));
    await advanceTime();
    await act(async () => store.dispatch(flowDrafted(editedFlow)));
    await advanceTime(1000);
  }

  test('a saved edit shows before the list has reloaded', async () => {
    const home = await renderHome({flows: [flow, ...buildFlows(1)]});
    await editOnBoard(home, {...flow, title: 'New title'});
    jest
      .spyOn(home.services.repositories.flows, 'list')
      .mockReturnValue(new Promise(() => {}));
    act(() => home.navigation.goBack());
    await advanceTime();
    expect(getCardTitles()).toEqual(['New title', 'Play 1']);
  });

  test('an edit shows while its save is failing', async () => {
    const home = await renderHome({flows: [flow]});
    failDraftWrites(home.services);
    await editOnBoard(home, {...flow, title: 'New title'});
    act(() => home.navigation.goBack());
    await advanceTime();
    expect(getCardTitles()).toEqual(['New title']);
  });

  test('autosave does not reload the list while Home is covered', async () => {
    const home = await renderHome({flows: [flow]});
    const listFlows = jest.spyOn(home.services.repositories.flows, 'list');
    await editOnBoard(home, flow);
    expect(listFlows).not.toHaveBeenCalled();
  });

  test('every page that was loaded is loaded again', async () => {
    const flows = buildFlows(45);
    const home = await renderHome({flows});
    fireEvent(screen.getByTestId('item-grid'), 'endReached');
    await advanceTime();
    const expectedFlows = screen.getByTestId('item-grid').props.data;
    await editOnBoard(home, flows[0]);
    act(() => home.navigation.goBack());
    await advanceTime();
    expect(screen.getByTestId('item-grid').props.data).toEqual(expectedFlows);
  });
});

describe('paging', () => {
  test('fewer cards than one page are mounted before scrolling', async () => {
    await renderHome({flows: buildFlows(45)});
    const loadedCount = screen.getByTestId('item-grid').props.data.length;
    expect(getCardTitles().length).toBeLessThan(loadedCount);
  });

  test('scrolling to the end loads each flow once, in order', async () => {
    const flows = buildFlows(45);
    await renderHome({flows});
    for (let scrollIndex = 0; scrollIndex < 3; scrollIndex++) {
      fireEvent(screen.getByTestId('item-grid'), 'endReached');
      await advanceTime();
    }
    expect(screen.getByTestId('item-grid').props.data).toEqual(flows);
  });

  test('a page that is requested during a reload loads after it', async () => {
    const {store} = await renderHome({flows: buildFlows(25)});
    act(() => {
      store.dispatch(refreshQueries(['Flow']));
      fireEvent(screen.getByTestId('item-grid'), 'endReached');
    });
    await advanceTime();
    await advanceTime();
    expect(screen.getByTestId('item-grid').props.data).toHaveLength(25);
  });
});
