import {act, fireEvent, screen} from '@testing-library/react-native';
import {noteDrafted} from 'src/data/redux/drafts/draftsSlice';
import {buildEntry, buildFlow, buildNote} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {
  buildFlows,
  chooseMenuItem,
  enterText,
  failDraftWrites,
  getCardTitles,
  renderHome,
} from 'test/jest/homeDriver';
import {advanceTime, pressControl} from 'test/jest/renderScene';

describe.each([
  {kind: 'flow', tab: 'Flows', repositoryName: 'flows', buildItem: buildFlow},
  {kind: 'note', tab: 'Notes', repositoryName: 'notes', buildItem: buildNote},
] as const)('the menu of a $kind', ({kind, tab, repositoryName, buildItem}) => {
  async function renderTab() {
    const {services} = await renderHome({
      folders: [{id: 'match', name: 'Match day', kind}],
      [repositoryName]: [
        buildItem({title: 'Newer', updatedAt: 2, tags: ['attack']}),
        buildItem({id: 'older', title: 'Older', updatedAt: 1}),
      ],
    });
    await pressControl(tab, 'radio');
    const repository = services.repositories[repositoryName];
    const readOlderItem = async () =>
      (await repository.findByIds(['older'])).items[0];
    return {services, repository, readOlderItem};
  }

  test('a long press opens it', async () => {
    await renderTab();
    fireEvent(screen.getByText('Older'), 'longPress');
    await advanceTime();
    expect(screen.getByText('Pin to top')).toBeOnTheScreen();
  });

  test('pinning moves the card to the top', async () => {
    await renderTab();
    await chooseMenuItem('Older', 'Pin to top');
    expect(getCardTitles()).toEqual(['Older', 'Newer']);
  });

  test('unpinning restores the previous order', async () => {
    await renderTab();
    await chooseMenuItem('Older', 'Pin to top');
    await chooseMenuItem('Older', 'Unpin');
    expect(getCardTitles()).toEqual(['Newer', 'Older']);
  });

  test('a pin stays while its save is failing', async () => {
    const {services} = await renderTab();
    failDraftWrites(services);
    await chooseMenuItem('Older', 'Pin to top');
    expect(getCardTitles()).toEqual(['Older', 'Newer']);
  });

  test('moving stores the folder', async () => {
    const {readOlderItem} = await renderTab();
    await chooseMenuItem('Older', 'Move to folder');
    await pressControl('Match day', 'radio');
    expect((await readOlderItem()).folderId).toBe('match');
  });

  test('moving can create its folder', async () => {
    const {services, readOlderItem} = await renderTab();
    await chooseMenuItem('Older', 'Move to folder');
    await pressControl('New folder');
    await enterText('Name', 'Youth');
    await pressControl('Save');
    expect(await services.repositories.folders.list()).toContainEqual({
      id: (await readOlderItem()).folderId,
      name: 'Youth',
      kind,
    });
  });

  test('saving tags includes the text that is still in the field', async () => {
    const {readOlderItem} = await renderTab();
    await chooseMenuItem('Older', 'Tags');
    await pressControl('attack');
    await enterText('New tag', 'cup');
    await pressControl('Save');
    expect((await readOlderItem()).tags).toEqual(['attack', 'cup']);
  });

  test('a double tap on "Duplicate" adds one copy', async () => {
    await renderTab();
    await pressControl('Options for Older');
    const button = screen.getByRole('button', {name: 'Duplicate'});
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(600);
    expect(getCardTitles()).toEqual(['Older (copy)', 'Newer', 'Older']);
  });

  test('sharing offers the file of its kind', async () => {
    await renderTab();
    await chooseMenuItem('Older', 'Share');
    expect(
      screen.getByText(new RegExp(`^${kind} file$`, 'i')),
    ).toBeOnTheScreen();
  });

  test('a confirmed deletion removes the card', async () => {
    await renderTab();
    await chooseMenuItem('Older', 'Delete');
    await pressControl('Delete');
    expect(getCardTitles()).toEqual(['Newer']);
  });

  test('a cancelled deletion keeps the card', async () => {
    await renderTab();
    await chooseMenuItem('Older', 'Delete');
    await pressControl('Cancel');
    expect(getCardTitles()).toEqual(['Newer', 'Older']);
  });

  test('a failed deletion is reported', async () => {
    const {repository} = await renderTab();
    jest
      .spyOn(repository, 'delete')
      .mockRejectedValue(new Error('disk I/O error'));
    await chooseMenuItem('Older', 'Delete');
    await pressControl('Delete');
    expect(
      screen.getByText("Couldn't delete. Please try again."),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['x'.repeat(31), 'Use 30 characters or fewer'],
  ['a,b,c,d,e,f,g,h,i,j,k', 'Use 10 tags or fewer'],
])(
  'the tags "%s" are refused beside the field',
  async (text, expectedError) => {
    await renderHome({flows: buildFlows(1)});
    await chooseMenuItem('Play 1', 'Tags');
    await enterText('New tag', text);
    await pressControl('Save');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  },
);

test('duplicating a received flow at the cap opens the upgrade sheet', async () => {
  await renderHome({
    flows: [...buildFlows(10), buildFlow({title: 'Shared', received: true})],
  });
  await chooseMenuItem('Shared', 'Duplicate');
  expect(screen.getByText('Your playbook is full')).toBeOnTheScreen();
});

describe('deleting a flow that notes use', () => {
  const flow = buildFlow();
  const note = buildNote({
    title: 'Monday',
    entries: [buildEntry({flowId: flow.id})],
  });

  async function draftUnsavedNote({services, store}, draft) {
    failDraftWrites(services);
    await act(async () => store.dispatch(noteDrafted(draft)));
  }

  test('a stored note is named', async () => {
    await renderHome({flows: [flow], notes: [note, buildNote()]});
    await chooseMenuItem(flow.title, 'Delete');
    expect(screen.getByText(/this note: • Monday$/)).toBeOnTheScreen();
  });

  test('an unsaved note is named', async () => {
    await draftUnsavedNote(await renderHome({flows: [flow]}), note);
    await chooseMenuItem(flow.title, 'Delete');
    expect(screen.getByText(/this note: • Monday$/)).toBeOnTheScreen();
  });

  test('a note whose unsaved edit removed the flow is not named', async () => {
    const home = await renderHome({flows: [flow], notes: [note]});
    await draftUnsavedNote(home, {...note, entries: []});
    await chooseMenuItem(flow.title, 'Delete');
    expect(screen.getByText("This can't be undone.")).toBeOnTheScreen();
  });
});

describe('an unreadable flow', () => {
  /** Stores two flows, of which "Play 2" is listed as unreadable. */
  async function renderCorruptLibrary() {
    const services = createFakeServices();
    const {list} = services.repositories.flows;
    services.repositories.flows.list = async (query, range) => {
      const {items} = await list(query, range);
      return {
        items: items.slice(0, 1),
        unreadableItems: items.slice(1).map(({id, title}) => ({id, title})),
      };
    };
    await renderHome({flows: buildFlows(2)}, services);
  }

  test('it does not hide the other flows', async () => {
    await renderCorruptLibrary();
    expect(getCardTitles()).toEqual(['Play 1']);
  });

  test('it is marked as damaged', async () => {
    await renderCorruptLibrary();
    expect(
      screen.getByText("This is damaged and can't be opened"),
    ).toBeOnTheScreen();
  });

  test('it can be deleted', async () => {
    await renderCorruptLibrary();
    await pressControl('Delete Play 2');
    await pressControl('Delete');
    expect(screen.queryByText('Play 2')).toBeNull();
  });
});

test.each(['$& and $$', '%{title} {{count}}', '_#$#_'])(
  'the title "%s" is copied literally',
  async title => {
    await renderHome({flows: [buildFlow({title})]});
    fireEvent(screen.getByText(title), 'longPress');
    await pressControl('Duplicate');
    expect(getCardTitles()).toEqual([`${title} (copy)`, title]);
  },
);
