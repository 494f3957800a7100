import type {ItemRepository} from 'src/repositories';
import type {Services} from 'src/services';
import {buildSampleFlows} from './flows';
import {SAMPLE_FOLDERS} from './folders';
import {buildSampleNotes} from './notes';
import {SAMPLE_FORMATION, SAMPLE_TEAM} from './team';

interface Identified {
  readonly id: string;
}

function omitStored<Value extends Identified>(
  values: readonly Value[],
  storedValues: readonly Value[],
): Value[] {
  return values.filter(
    ({id}) => !storedValues.some(stored => stored.id === id),
  );
}

async function omitStoredItems<Item extends Identified>(
  items: readonly Item[],
  repository: ItemRepository<Item>,
): Promise<Item[]> {
  const stored = await repository.findByIds(items.map(({id}) => id));
  return omitStored(items, stored.items);
}

/** Adds the sample records that are missing, and marks the tutorial done. It overwrites no stored record. */
export async function loadSampleLibrary({
  repositories,
  preferenceStorage,
}: Services): Promise<void> {
  const nowMs = Date.now();
  const {flows, notes, folders, formations, team} = repositories;
  await repositories.open();
  await repositories.saveBatch({
    team: (await team.find()) ?? SAMPLE_TEAM,
    folders: omitStored(Object.values(SAMPLE_FOLDERS), await folders.list()),
    formations: omitStored([SAMPLE_FORMATION], await formations.list()),
    flows: await omitStoredItems(buildSampleFlows(nowMs), flows),
    notes: await omitStoredItems(buildSampleNotes(nowMs), notes),
  });
  await preferenceStorage.save({
    ...(await preferenceStorage.load()),
    tutorialDone: true,
  });
}
