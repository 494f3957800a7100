import {UNFILTERED_QUERY} from 'src/domain/library/query';
import {flowSchema} from 'src/domain/schema/flowSchema';
import {noteSchema} from 'src/domain/schema/noteSchema';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {loadSampleLibrary} from './loadSampleLibrary';

async function listItems(repository) {
  return (await repository.list(UNFILTERED_QUERY, {offset: 0, limit: 100}))
    .items;
}

async function createLoadedServices() {
  const services = createFakeServices({tutorialDone: false});
  await loadSampleLibrary(services);
  return services;
}

test('stores nine valid flows', async () => {
  const {repositories} = await createLoadedServices();
  const flows = await listItems(repositories.flows);
  expect(flows.map(flow => flowSchema.parse(flow))).toHaveLength(9);
});

test('stores two valid notes with all their entries', async () => {
  const {repositories} = await createLoadedServices();
  const notes = await listItems(repositories.notes);
  expect(notes.map(note => noteSchema.parse(note).entries.length)).toEqual([
    5, 3,
  ]);
});

test('leaves two free slots', async () => {
  const {repositories} = await createLoadedServices();
  expect(await repositories.flows.countOwn([])).toBe(8);
});

test('marks the tutorial done', async () => {
  const {preferenceStorage} = await createLoadedServices();
  expect((await preferenceStorage.load()).tutorialDone).toBe(true);
});

test('a second load adds nothing', async () => {
  const services = await createLoadedServices();
  const expectedFlows = await listItems(services.repositories.flows);
  await loadSampleLibrary(services);
  expect(await listItems(services.repositories.flows)).toEqual(expectedFlows);
});

test('a second load keeps an edit to a sample flow', async () => {
  const services = await createLoadedServices();
  const {flows} = services.repositories;
  const [pinnedFlow] = await listItems(flows);
  await flows.save({...pinnedFlow, title: 'Our paralela'});
  await loadSampleLibrary(services);
  expect((await listItems(flows))[0].title).toBe('Our paralela');
});

test('keeps an existing team', async () => {
  const services = createFakeServices();
  const team = {
    id: 'team',
    name: 'Our club',
    updatedAt: 1,
    members: [{id: 'member', name: 'Ana', number: 7}],
  };
  await services.repositories.team.save(team);
  await loadSampleLibrary(services);
  expect(await services.repositories.team.find()).toEqual(team);
});
