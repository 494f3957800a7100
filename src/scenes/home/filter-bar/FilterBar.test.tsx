import {fireEvent, screen} from '@testing-library/react-native';
import {buildFlow, buildNote} from 'test/builders';
import {
  chooseMenuItem,
  enterText,
  getCardTitles,
  listStoredItems,
  renderHome,
} from 'test/jest/homeDriver';
import {advanceTime, pressControl} from 'test/jest/renderScene';

const library = {
  folders: [
    {id: 'match', name: 'Match day', kind: 'flow'},
    {id: 'plans', name: 'Plans', kind: 'note'},
  ],
  flows: [
    buildFlow({title: 'Pivô', tags: ['attack', 'cup'], updatedAt: 3}),
    buildFlow({title: 'Corner', tags: ['attack'], updatedAt: 2}),
    buildFlow({title: 'Press', folderId: 'match', updatedAt: 1}),
  ],
} as const;
const ALL_TITLES = ['Pivô', 'Corner', 'Press'];

async function selectFolder(name) {
  await pressControl('Folder: All folders');
  await pressControl(name, 'radio');
}

async function submitName(name) {
  await enterText('Name', name);
  await pressControl('Save');
}

describe('search', () => {
  test.each(['pivo', ' PIVÔ ', 'ｐｉｖｏ', 'cup'])(
    '"%s" finds the flow',
    async text => {
      await renderHome(library);
      await enterText('Search flows', text);
      expect(getCardTitles()).toEqual(['Pivô']);
    },
  );

  test('a note is found by its description', async () => {
    await renderHome({
      notes: [buildNote({title: 'Monday', description: 'Rondos'}), buildNote()],
    });
    await pressControl('Notes', 'radio');
    await enterText('Search notes', 'rondo');
    expect(getCardTitles()).toEqual(['Monday']);
  });

  test('a search with no results offers to show everything', async () => {
    await renderHome(library);
    await enterText('Search flows', 'zzz');
    await pressControl('Show all flows');
    expect(getCardTitles()).toEqual(ALL_TITLES);
  });

  test('clearing a search with no results never shows the empty library', async () => {
    const {services} = await renderHome(library);
    await enterText('Search flows', 'zzz');
    // The unfiltered result leaves the cache after 60 s.
    await advanceTime(61_000);
    jest
      .spyOn(services.repositories.flows, 'list')
      .mockReturnValue(new Promise(() => {}));
    await pressControl('Clear search');
    expect(screen.queryByText('No flows yet')).toBeNull();
  });
});

describe('tag chips', () => {
  test('a flow must have every selected tag', async () => {
    await renderHome(library);
    fireEvent.press(screen.getByLabelText('attack'));
    fireEvent.press(screen.getByLabelText('cup'));
    await advanceTime();
    expect(getCardTitles()).toEqual(['Pivô']);
  });

  test('a second tap deselects the tag', async () => {
    await renderHome(library);
    fireEvent.press(screen.getByLabelText('cup'));
    fireEvent.press(screen.getByLabelText('cup'));
    await advanceTime();
    expect(getCardTitles()).toEqual(ALL_TITLES);
  });

  test('a selected tag is dropped when its last use is removed', async () => {
    await renderHome(library);
    fireEvent.press(screen.getByLabelText('cup'));
    await chooseMenuItem('Pivô', 'Tags');
    await pressControl('Remove cup');
    await pressControl('Save');
    await advanceTime();
    expect(getCardTitles()).toEqual(ALL_TITLES);
  });
});

describe('folder picker', () => {
  test('a folder shows only its flows', async () => {
    await renderHome(library);
    await selectFolder('Match day');
    expect(getCardTitles()).toEqual(['Press']);
  });

  test('the Flows tab does not offer note folders', async () => {
    await renderHome(library);
    await pressControl('Folder: All folders');
    expect(screen.queryByText('Plans')).toBeNull();
  });

  test('a new flow goes into the selected folder', async () => {
    const {navigation} = await renderHome(library);
    await selectFolder('Match day');
    await pressControl('New flow');
    expect(navigation.getCurrentRoute()?.params).toEqual({folderId: 'match'});
  });

  test('a new note goes into the selected folder', async () => {
    const {services} = await renderHome({...library, notes: [buildNote()]});
    await pressControl('Notes', 'radio');
    await selectFolder('Plans');
    await pressControl('New note');
    const [note] = await listStoredItems(services.repositories.notes);
    expect(note).toMatchObject({title: 'Practice plan', folderId: 'plans'});
  });

  test('a new folder opens empty', async () => {
    await renderHome(library);
    await pressControl('Folder: All folders');
    await pressControl('New folder');
    await submitName('Youth');
    await advanceTime();
    expect(screen.getByText('This folder is empty')).toBeOnTheScreen();
  });

  test('a name that differs only in case is refused', async () => {
    await renderHome(library);
    await pressControl('Folder: All folders');
    await pressControl('New folder');
    await submitName('MATCH DAY');
    expect(
      screen.getByText('You already have a folder with this name'),
    ).toBeOnTheScreen();
  });

  test('a failed save shows an error beside the name', async () => {
    const {services} = await renderHome(library);
    jest
      .spyOn(services.repositories.folders, 'save')
      .mockRejectedValue(new Error('disk is full'));
    await pressControl('Folder: All folders');
    await pressControl('New folder');
    await submitName('Youth');
    expect(
      screen.getByText("Couldn't save. Please try again."),
    ).toBeOnTheScreen();
  });

  test('a folder can be renamed to another case of its own name', async () => {
    const {services} = await renderHome(library);
    await pressControl('Folder: All folders');
    await pressControl('Rename Match day');
    await submitName('Match Day');
    expect(await services.repositories.folders.list()).toMatchObject([
      {id: 'match', name: 'Match Day'},
      {id: 'plans'},
    ]);
  });

  test('deleting the selected folder shows every flow, its own included', async () => {
    await renderHome(library);
    await selectFolder('Match day');
    await pressControl('Folder: Match day');
    await pressControl('Delete Match day');
    await pressControl('Delete');
    await advanceTime();
    expect(getCardTitles()).toEqual(ALL_TITLES);
  });
});
