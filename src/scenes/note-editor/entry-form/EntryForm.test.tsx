import {act, screen} from '@testing-library/react-native';
import {flowDrafted} from 'src/data/redux/drafts/draftsSlice';
import {buildFlow} from 'test/builders';
import {fillField, listFlowIds, renderNoteEditor} from 'test/jest/noteDriver';
import {advanceTime, pressControl} from 'test/jest/renderScene';

async function openSecondEntry() {
  const editor = await renderNoteEditor();
  await pressControl('Paralela, 15 min');
  return {
    ...editor,
    readStoredEntry: async () => (await editor.readStoredNote()).entries[1],
  };
}

describe('fields', () => {
  test.each([
    ['Title', 'title'],
    ['Description', 'description'],
  ])('the field %s is saved while it is typed', async (label, key) => {
    const {readStoredEntry} = await openSecondEntry();
    await fillField(label, 'Left wing');
    expect(await readStoredEntry()).toMatchObject({[key]: 'Left wing'});
  });

  test("an entry's title replaces its flow's title in the plan", async () => {
    await openSecondEntry();
    await fillField('Title', 'Left wing');
    await pressControl('Done');
    expect(screen.getByLabelText('Left wing, 15 min')).toBeOnTheScreen();
  });

  test('a preset sets the minutes', async () => {
    const {readStoredEntry} = await openSecondEntry();
    await pressControl('20 min');
    expect((await readStoredEntry()).minutes).toBe(20);
  });

  test('minutes accept full-width digits', async () => {
    const {readStoredEntry} = await openSecondEntry();
    await fillField('Minutes', '４５');
    expect((await readStoredEntry()).minutes).toBe(45);
  });

  test('181 minutes show an error beside the field', async () => {
    await openSecondEntry();
    await fillField('Minutes', '181');
    expect(
      screen.getByText('Enter a whole number from 0 to 180'),
    ).toBeOnTheScreen();
  });

  test('a valid prefix of invalid minutes does not stay stored', async () => {
    const {readStoredEntry} = await openSecondEntry();
    await fillField('Minutes', '20');
    await fillField('Minutes', '200');
    expect((await readStoredEntry()).minutes).toBe(15);
  });

  test.each(['Previous entry', 'Next entry', 'Open board', 'Play from here'])(
    '"%s" is disabled while a field is invalid',
    async label => {
      await openSecondEntry();
      await fillField('Description', 'a'.repeat(1001));
      expect(screen.getByLabelText(label)).toBeDisabled();
    },
  );
});

describe('actions', () => {
  test.each([
    ['Previous entry', 'Two touches at most'],
    ['Next entry', 'Five from each side'],
  ])(
    '"%s" shows the neighbour in the same sheet',
    async (label, expectedDescription) => {
      await openSecondEntry();
      await pressControl(label);
      expect(screen.getByLabelText('Description')).toHaveDisplayValue(
        expectedDescription,
      );
    },
  );

  test.each([
    ['Move earlier', ['paralela', 'rondo', 'finishing']],
    ['Move later', ['rondo', 'finishing', 'paralela']],
    ['Remove from note', ['rondo', 'finishing']],
  ])('"%s" gives %j', async (label, expectedIds) => {
    const {readStoredNote} = await openSecondEntry();
    await pressControl(label);
    expect(listFlowIds(await readStoredNote())).toEqual(expectedIds);
  });

  test('"Undo" restores a removed entry at its index', async () => {
    const {readStoredNote} = await openSecondEntry();
    const expectedEntries = (await readStoredNote()).entries;
    await pressControl('Remove from note');
    await pressControl('Undo');
    expect((await readStoredNote()).entries).toEqual(expectedEntries);
  });

  test('a later edit withdraws "Undo"', async () => {
    await openSecondEntry();
    await pressControl('Remove from note');
    await pressControl('Add activity');
    await pressControl(/Warm-up/);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('"Play from here" opens the Presenter at the entry', async () => {
    const {navigation} = await openSecondEntry();
    await pressControl('Play from here');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Presenter',
      params: {entryIndex: 1},
    });
  });

  test('"Open board" opens the flow of the entry', async () => {
    const {navigation} = await openSecondEntry();
    await pressControl('Open board');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Board',
      params: {flowId: 'paralela'},
    });
  });

  test('an edit on the Board shows on return', async () => {
    const {navigation, store} = await openSecondEntry();
    await pressControl('Open board');
    act(() => {
      store.dispatch(
        flowDrafted(buildFlow({id: 'paralela', title: 'Diagonal'})),
      );
      navigation.goBack();
    });
    await advanceTime();
    expect(screen.getByLabelText('Diagonal, 15 min')).toBeOnTheScreen();
  });
});
