import {screen} from '@testing-library/react-native';
import {buildEntry, buildFlow, buildNote} from 'test/builders';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {fillField, listFlowIds, renderNoteEditor} from 'test/jest/noteDriver';
import {pressControl} from 'test/jest/renderScene';

async function openPicker(note = buildNote(), options = {}) {
  const editor = await renderNoteEditor(note, options);
  await pressControl('Add flow');
  return editor;
}

describe('states', () => {
  test('a spinner shows while the flows load', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.flows, 'list')
      .mockReturnValue(new Promise(() => {}));
    await openPicker(buildNote(), {services});
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed load lists the flows on retry', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.flows, 'list')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await openPicker(buildNote(), {services});
    await pressControl('Try again');
    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  test('an empty library leads to New flow', async () => {
    const {navigation} = await openPicker(buildNote(), {flows: []});
    await pressControl('New flow');
    expect(navigation.getCurrentRoute()).toMatchObject({name: 'NewFlow'});
  });

  test('a search with no matches says so', async () => {
    await openPicker();
    await fillField('Search flows', 'corner');
    expect(screen.getByText('No flows found')).toBeOnTheScreen();
  });

  test('a flow that the note uses is marked', async () => {
    await openPicker(buildNote({entries: [buildEntry({flowId: 'rondo'})]}));
    expect(
      screen.getByRole('checkbox', {name: /Already in this note/}),
    ).toHaveTextContent(/Rondo/);
  });

  test('a library of 2,000 flows renders one page at most', async () => {
    const flow = buildFlow();
    const flows = Array.from({length: 2000}, (_, index) => ({
      ...flow,
      id: `flow-${index}`,
    }));
    await openPicker(buildNote(), {flows});
    expect(screen.getAllByRole('checkbox').length).toBeLessThanOrEqual(20);
  });
});

describe('selection', () => {
  test('flows are added in the order of selection', async () => {
    const {readStoredNote} = await openPicker();
    await pressControl(/Paralela/, 'checkbox');
    await pressControl(/Rondo/, 'checkbox');
    await pressControl(/Finishing/, 'checkbox');
    await pressControl('Add 3 flows');
    expect(listFlowIds(await readStoredNote())).toEqual([
      'paralela',
      'rondo',
      'finishing',
    ]);
  });

  test('a search keeps the selection', async () => {
    const {readStoredNote} = await openPicker();
    await pressControl(/Paralela/, 'checkbox');
    await fillField('Search flows', 'rondo');
    await pressControl(/Rondo/, 'checkbox');
    await pressControl('Add 2 flows');
    expect(listFlowIds(await readStoredNote())).toEqual(['paralela', 'rondo']);
  });

  test('a second tap deselects a flow', async () => {
    await openPicker();
    await pressControl(/Rondo/, 'checkbox');
    await pressControl(/Rondo/, 'checkbox');
    expect(screen.getByRole('checkbox', {name: /Rondo/})).not.toBeChecked();
  });

  test('cancelling adds nothing', async () => {
    const {readStoredNote} = await openPicker();
    await pressControl(/Rondo/, 'checkbox');
    await pressControl('Cancel');
    expect((await readStoredNote()).entries).toEqual([]);
  });

  test('the selection stops at the entry limit', async () => {
    await openPicker(
      buildNote({entries: Array.from({length: 49}, () => buildEntry())}),
    );
    await pressControl(/Rondo/, 'checkbox');
    expect(screen.getByRole('checkbox', {name: /Paralela/})).toBeDisabled();
  });
});
