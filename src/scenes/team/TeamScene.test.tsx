import {fireEvent, screen} from '@testing-library/react-native';
import type {Member} from 'src/domain/library/types';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {pressControl, renderScene} from 'test/jest/renderScene';
import {TeamScene} from '.';

const KEN = {id: 'ken', name: 'Ken', number: 7};
const LEO = {id: 'leo', name: 'Leo', number: 10};

async function renderTeam(
  members: Member[] = [],
  services = createFakeServices(),
) {
  await renderScene('Team', TeamScene, {
    services,
    library: {team: {id: 'team', name: 'Lions', members, updatedAt: 0}},
  });
  const repository = services.repositories.team;
  return {
    readMembers: async () => (await repository.find())?.members,
    failNextSave: () =>
      jest
        .spyOn(repository, 'save')
        .mockRejectedValueOnce(new Error('disk full')),
  };
}

function fillMember(number: string, name: string) {
  fireEvent.changeText(screen.getByLabelText('Number'), number);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

async function addMember(number: string, name: string) {
  await pressControl('Add member');
  fillMember(number, name);
  await pressControl('Add');
}

async function pasteSquad(text: string) {
  await pressControl('Paste a squad list');
  fireEvent.changeText(screen.getByLabelText(/one player on each line/), text);
  await pressControl('Add all');
}

describe('loading', () => {
  test('a spinner shows while the team loads', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.team, 'find')
      .mockReturnValue(new Promise(() => {}));
    await renderTeam([], services);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed load shows the team on retry', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.repositories.team, 'find')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderTeam([KEN], services);
    await pressControl('Try again');
    expect(screen.getByText('Ken')).toBeOnTheScreen();
  });

  test('a device with no team shows the empty state', async () => {
    await renderScene('Team', TeamScene);
    expect(screen.getByText('No members yet')).toBeOnTheScreen();
  });
});

test('naming the team creates it', async () => {
  const {services} = await renderScene('Team', TeamScene);
  await pressControl(/Name your team/);
  fireEvent.changeText(screen.getByLabelText('Name'), ' Lions ');
  await pressControl('Save');
  expect(await services.repositories.team.find()).toMatchObject({
    name: 'Lions',
  });
});

describe('adding a member', () => {
  test('stores the member', async () => {
    const {readMembers} = await renderTeam([LEO]);
    await addMember('7', 'Ken');
    expect(await readMembers()).toMatchObject([LEO, {name: 'Ken', number: 7}]);
  });

  test('clears the form for the next member', async () => {
    await renderTeam();
    await addMember('7', 'Ken');
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test.each([
    ['100', 'Ana', 'Enter a number from 0 to 99'],
    ['7', 'Ana', 'Ken already wears 7'],
    ['8', ' ', 'Enter a name'],
    ['8', 'a'.repeat(21), 'Use 20 characters or fewer'],
  ])('refuses %j %j with "%s"', async (number, name, expectedError) => {
    const {readMembers} = await renderTeam([KEN]);
    await addMember(number, name);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(await readMembers()).toEqual([KEN]);
  });

  test('adds one member on a double tap', async () => {
    const {readMembers} = await renderTeam();
    await pressControl('Add member');
    fillMember('7', 'Ken');
    fireEvent.press(screen.getByText('Add'));
    await pressControl('Add');
    expect(await readMembers()).toHaveLength(1);
  });

  test('keeps the typed text when the save fails', async () => {
    const {failNextSave} = await renderTeam();
    failNextSave();
    await addMember('7', 'Ken');
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ken');
  });
});

describe('editing a member', () => {
  test("accepts the member's own number", async () => {
    const {readMembers} = await renderTeam([KEN, LEO]);
    await pressControl('Edit 7 Ken');
    fillMember('7', 'Kenji');
    await pressControl('Save');
    expect(await readMembers()).toEqual([{...KEN, name: 'Kenji'}, LEO]);
  });

  test("refuses another member's number", async () => {
    await renderTeam([KEN, LEO]);
    await pressControl('Edit 7 Ken');
    fillMember('10', 'Ken');
    await pressControl('Save');
    expect(screen.getByText('Leo already wears 10')).toBeOnTheScreen();
  });
});

describe('deleting a member', () => {
  test('removes the member on confirmation', async () => {
    const {readMembers} = await renderTeam([KEN, LEO]);
    await pressControl('Delete 7 Ken');
    await pressControl('Delete');
    expect(await readMembers()).toEqual([LEO]);
  });

  test('keeps the member on cancellation', async () => {
    const {readMembers} = await renderTeam([KEN]);
    await pressControl('Delete 7 Ken');
    await pressControl('Cancel');
    expect(await readMembers()).toEqual([KEN]);
  });

  test('reports a failed write', async () => {
    const {failNextSave} = await renderTeam([KEN]);
    failNextSave();
    await pressControl('Delete 7 Ken');
    await pressControl('Delete');
    expect(screen.getByText(/Couldn't delete/)).toBeOnTheScreen();
  });
});

describe('pasting a squad list', () => {
  test('adds every line', async () => {
    const {readMembers} = await renderTeam([KEN]);
    await pasteSquad('1 Marta\nBruno 10');
    expect(await readMembers()).toMatchObject([
      KEN,
      {name: 'Marta', number: 1},
      {name: 'Bruno', number: 10},
    ]);
  });

  test('adds nobody when a line is invalid', async () => {
    const {readMembers} = await renderTeam([KEN]);
    await pasteSquad('1 Marta\n7 Bruno');
    expect(screen.getByText('Line 2: Ken already wears 7')).toBeOnTheScreen();
    expect(await readMembers()).toEqual([KEN]);
  });

  test('refuses a blank list', async () => {
    await renderTeam();
    await pasteSquad('\n');
    expect(screen.getByText("This can't be empty")).toBeOnTheScreen();
  });
});
