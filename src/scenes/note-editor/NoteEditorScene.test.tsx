import {act, fireEvent, screen} from '@testing-library/react-native';
import {NoteEditorScene} from 'src/scenes/note-editor';
import {buildEntry, buildNote} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {fillField, listFlowIds, renderNoteEditor} from 'test/jest/noteDriver';
import {advanceTime, pressControl, renderScene} from 'test/jest/renderScene';
import {buildPracticeNote} from 'test/noteBuilders';

describe('loading', () => {
  test('a spinner shows while the note loads', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.notes, 'findByIds')
      .mockReturnValue(new Promise(() => {}));
    await renderNoteEditor(buildNote(), {services});
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed load opens the note on retry', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.notes, 'findByIds')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderNoteEditor(buildNote(), {services});
    await pressControl('Try again');
    expect(screen.getByText('Test note')).toBeOnTheScreen();
  });

  test('a missing note shows the error state', async () => {
    await renderScene('NoteEditor', NoteEditorScene, {
      params: {noteId: 'missing'},
    });
    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
  });

  test('an entry whose flow is unreadable stays in the plan', async () => {
    const services = createFakeServices();
    jest.spyOn(services.repositories.flows, 'findByIds').mockResolvedValue({
      items: [],
      unreadableItems: [{id: 'rondo', title: 'Rondo'}],
    });
    await renderNoteEditor(
      buildNote({entries: [buildEntry({flowId: 'rondo'})]}),
      {services},
    );
    expect(screen.getByText("Can't read this flow")).toBeOnTheScreen();
  });
});

describe('an empty note', () => {
  test('it says what to do next', async () => {
    await renderNoteEditor(buildNote());
    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
  });

  test('it cannot be played', async () => {
    await renderNoteEditor(buildNote());
    expect(screen.getByLabelText('Play continuously')).toBeDisabled();
  });
});

describe('the plan', () => {
  test('the total is the sum of the entries', async () => {
    await renderNoteEditor();
    expect(screen.getByLabelText('30 min total')).toBeOnTheScreen();
  });

  test('an entry shows its running time', async () => {
    await renderNoteEditor();
    expect(screen.getByLabelText('Paralela, 15 min')).toHaveTextContent(
      /10–25 min/,
    );
  });

  test.each([
    ['moveEarlier', ['paralela', 'rondo', 'finishing']],
    ['moveLater', ['rondo', 'finishing', 'paralela']],
    ['remove', ['rondo', 'finishing']],
  ])(
    'the accessibility action %s on the second entry gives %j',
    async (actionName, expectedIds) => {
      const {readStoredNote} = await renderNoteEditor();
      fireEvent(
        screen.getByLabelText('Paralela, 15 min'),
        'accessibilityAction',
        {nativeEvent: {actionName}},
      );
      await advanceTime(300);
      expect(listFlowIds(await readStoredNote())).toEqual(expectedIds);
    },
  );

  test('the first entry offers no move earlier', async () => {
    await renderNoteEditor();
    expect(
      screen.getByLabelText('Rondo, 10 min').props.accessibilityActions,
    ).toMatchObject([{name: 'moveLater'}, {name: 'remove'}]);
  });

  test('"Play continuously" opens the Presenter at the first entry', async () => {
    const {navigation} = await renderNoteEditor(
      buildPracticeNote({id: 'note'}),
    );
    await pressControl('Play continuously');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Presenter',
      params: {noteId: 'note', entryIndex: 0},
    });
  });

  test.each(['Add flow', 'Add activity'])(
    '"%s" is disabled at 50 entries',
    async label => {
      await renderNoteEditor(
        buildNote({entries: Array.from({length: 50}, () => buildEntry())}),
      );
      expect(screen.getByLabelText(label)).toBeDisabled();
    },
  );
});

describe('activities', () => {
  test('a preset adds an entry with no flow', async () => {
    const {readStoredNote} = await renderNoteEditor(buildNote());
    await pressControl('Add activity');
    await pressControl(/Water break/);
    expect((await readStoredNote()).entries).toMatchObject([
      {flowId: null, title: 'Water break', minutes: 2},
    ]);
  });

  test('"Something else" asks for a title', async () => {
    const {readStoredNote} = await renderNoteEditor(buildNote());
    await pressControl('Add activity');
    await pressControl('Something else');
    await fillField('Title', 'Penalties');
    expect((await readStoredNote()).entries).toMatchObject([
      {flowId: null, title: 'Penalties'},
    ]);
  });
});

describe('details', () => {
  test.each([
    ['Title', 'title'],
    ['Description', 'description'],
  ])('the field %s is saved while it is typed', async (label, key) => {
    const {readStoredNote} = await renderNoteEditor();
    await pressControl(/Thursday practice/);
    await fillField(label, ' Cup final ');
    expect(await readStoredNote()).toMatchObject({[key]: 'Cup final'});
  });

  test('a blank title shows an error beside the field', async () => {
    await renderNoteEditor();
    await pressControl(/Thursday practice/);
    await fillField('Title', ' ');
    expect(screen.getByText("This can't be empty")).toBeOnTheScreen();
  });

  test('a title that is deleted character by character stays stored whole', async () => {
    const {readStoredNote} = await renderNoteEditor();
    await pressControl(/Thursday practice/);
    await fillField('Title', 'T');
    await fillField('Title', '');
    expect((await readStoredNote()).title).toBe('Thursday practice');
  });

  test('cancelling the close of an invalid form keeps the typed text', async () => {
    await renderNoteEditor();
    await pressControl(/Thursday practice/);
    await fillField('Title', 'a'.repeat(61));
    await pressControl('Done');
    await pressControl('Cancel');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(61));
  });

  test('confirming the close of an invalid form keeps the text up to the limit', async () => {
    await renderNoteEditor();
    await pressControl(/Thursday practice/);
    await fillField('Title', 'a'.repeat(61));
    await pressControl('Done');
    await pressControl('Close anyway');
    expect(screen.getByText('a'.repeat(60))).toBeOnTheScreen();
  });

  test('leaving the scene with an invalid form asks first', async () => {
    const {navigation} = await renderNoteEditor();
    await pressControl(/Thursday practice/);
    await fillField('Description', 'a'.repeat(1001));
    act(() => navigation.goBack());
    expect(screen.getByText('Close without fixing?')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('viewing a note leaves updatedAt unchanged', async () => {
    const {readStoredNote} = await renderNoteEditor(buildNote({updatedAt: 1}));
    await pressControl('Back');
    expect((await readStoredNote()).updatedAt).toBe(1);
  });

  test('an edit sets updatedAt', async () => {
    const {readStoredNote} = await renderNoteEditor(buildNote({updatedAt: 1}));
    await pressControl(/Test note/);
    const expectedTimestamp = Date.now();
    await fillField('Title', 'Cup final');
    expect((await readStoredNote()).updatedAt).toBe(expectedTimestamp);
  });

  test('leaving writes an edit that autosave has throttled', async () => {
    const {navigation, readStoredNote} = await renderNoteEditor(buildNote());
    await pressControl(/Test note/);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Cup');
    await advanceTime(10);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Cup final');
    act(() => navigation.goBack());
    await advanceTime(10);
    expect((await readStoredNote()).title).toBe('Cup final');
  });

  test('an edit whose write failed is saved on retry', async () => {
    const {services, readStoredNote} = await renderNoteEditor(buildNote());
    jest
      .spyOn(services.repositories, 'saveBatch')
      .mockRejectedValueOnce(new Error('disk full'));
    await pressControl('Add activity');
    await pressControl(/Warm-up/);
    await pressControl('Try again');
    expect((await readStoredNote()).entries).toMatchObject([
      {title: 'Warm-up'},
    ]);
  });
});
