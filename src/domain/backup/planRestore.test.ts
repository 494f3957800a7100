import {getPiece} from 'src/domain/flow/pieces';
import {DEFAULT_ENTITLEMENT} from 'src/domain/library/entitlement';
import {
  EMPTY_LIBRARY,
  LIBRARY_TIMESTAMP,
  buildLibrary,
  buildOwnFlows,
} from 'test/libraryBuilders';
import {planRestore} from './planRestore';

const library = buildLibrary();
const [play] = library.flows;

function planRestoreInto(
  localRecords,
  backupRecords = library,
  targetFields = {},
) {
  return planRestore(
    {...EMPTY_LIBRARY, ...backupRecords},
    {
      library: {...EMPTY_LIBRARY, ...localRecords},
      unreadableIds: new Set(),
      ownFlowCount: 0,
      entitlement: DEFAULT_ENTITLEMENT,
      ...targetFields,
    },
  );
}

test('an empty device receives the whole backup', () => {
  expect(planRestoreInto({}).changes).toEqual(library);
});

test('a device that equals the backup receives nothing', () => {
  expect(planRestoreInto(library).changes).toEqual(EMPTY_LIBRARY);
});

describe.each(['flows', 'notes'])('%s', kind => {
  const [item] = library[kind];
  const listChanges = localFields =>
    planRestoreInto(
      {[kind]: [{...item, ...localFields}]},
      {team: library.team, [kind]: [item]},
    ).changes[kind];

  test('an older copy is replaced', () => {
    expect(listChanges({title: 'Old', updatedAt: item.updatedAt - 1})).toEqual([
      item,
    ]);
  });

  test('a newer copy is kept', () => {
    expect(listChanges({updatedAt: item.updatedAt + 1})).toEqual([]);
  });

  test('a replaced copy keeps its folder, pin, tags and received value', () => {
    const localFields = {
      folderId: 'other',
      pinned: !item.pinned,
      tags: ['mine'],
      received: true,
    };
    expect(listChanges({...localFields, updatedAt: 1})).toEqual([
      {...item, ...localFields},
    ]);
  });

  test('an unreadable copy is reported and not written', () => {
    const plan = planRestoreInto(
      {},
      {[kind]: [item]},
      {unreadableIds: new Set([item.id])},
    );
    expect(plan).toMatchObject({
      changes: EMPTY_LIBRARY,
      [kind]: {blocked: [item]},
    });
  });
});

test('a deleted flow returns with its note entries', () => {
  const [note] = library.notes;
  const entries = note.entries.filter(({flowId}) => flowId !== play.id);
  const {changes} = planRestoreInto({
    ...library,
    flows: library.flows.slice(1),
    notes: [{...note, entries}],
  });
  expect(changes).toEqual({...EMPTY_LIBRARY, flows: [play], notes: [note]});
});

describe('the flow cap', () => {
  const flows = buildOwnFlows(4);
  const listReceivedValues = plan =>
    plan.changes.flows.map(flow => flow.received);

  test('flows past the cap become received', () => {
    const plan = planRestoreInto({}, {flows}, {ownFlowCount: 8});
    expect(listReceivedValues(plan)).toEqual([false, false, true, true]);
  });

  test('a received flow takes no slot', () => {
    const plan = planRestoreInto(
      {},
      {flows: [{...flows[0], received: true}, flows[1]]},
      {ownFlowCount: 9},
    );
    expect(listReceivedValues(plan)).toEqual([true, false]);
  });

  test('overCapFlowCount excludes the flows that were already received', () => {
    const plan = planRestoreInto(
      {},
      {flows: [{...flows[0], received: true}, flows[1]]},
      {ownFlowCount: 10},
    );
    expect(plan.overCapFlowCount).toBe(1);
  });

  test('unlimited flows lifts the cap', () => {
    const entitlement = {...DEFAULT_ENTITLEMENT, unlimitedFlows: true};
    const plan = planRestoreInto({}, {flows}, {ownFlowCount: 10, entitlement});
    expect(listReceivedValues(plan)).toEqual([false, false, false, false]);
  });
});

describe('folders', () => {
  test('a renamed folder keeps its new name', () => {
    const folders = library.folders.map(folder => ({
      ...folder,
      name: 'Renamed',
    }));
    expect(planRestoreInto({folders}).changes.folders).toEqual([]);
  });

  test('a folder that was entered again receives the restored flows', () => {
    const {changes} = planRestoreInto({
      folders: [{id: 'local', name: 'attack', kind: 'flow'}],
    });
    expect(changes).toMatchObject({
      folders: [{name: 'Sessions'}],
      flows: [{folderId: 'local'}, {folderId: null}],
    });
  });

  test('a folder of the other kind is not matched by name', () => {
    const {changes} = planRestoreInto({
      folders: [{id: 'local', name: 'Attack', kind: 'note'}],
    });
    expect(changes.folders).toEqual(library.folders);
  });
});

describe('the team', () => {
  const [ken, leo] = library.team.members;
  const bruno = {id: 'local-10', name: 'Bruno', number: 10};
  const listChanges = teamFields =>
    planRestoreInto({
      team: {
        id: 'local',
        name: 'Reserves',
        members: [],
        updatedAt: LIBRARY_TIMESTAMP + 1,
        ...teamFields,
      },
    }).changes;

  test('has the members of both teams', () => {
    expect(listChanges({members: [bruno]}).team.members).toEqual([
      bruno,
      ken,
      leo,
    ]);
  });

  test('keeps newer edits on the device', () => {
    const members = [{...ken, name: 'Kenji'}];
    expect(listChanges({members}).team).toMatchObject({
      name: 'Reserves',
      members: [...members, leo],
    });
  });

  test('takes newer edits from the backup', () => {
    const members = [{...ken, number: 9}, {...leo, number: 7}, bruno];
    expect(listChanges({members, updatedAt: 1}).team).toMatchObject({
      name: 'First team',
      members: [ken, leo, bruno],
    });
  });

  test("takes the backup's name if it has none", () => {
    expect(listChanges({name: ''}).team.name).toBe('First team');
  });

  test('a member that was entered again receives the restored pieces', () => {
    const {flows} = listChanges({members: [{...ken, id: 'local-7'}]});
    expect(getPiece(flows[0], 'red-2').memberId).toBe('local-7');
  });

  test('a member whose number is in use is not added', () => {
    const members = [{...bruno, number: 7}];
    expect(listChanges({members}).team.members).toEqual([...members, leo]);
  });

  test('the pieces of a member that is not added keep their name', () => {
    const {flows} = listChanges({members: [{...bruno, number: 7}]});
    expect(getPiece(flows[0], 'red-2')).toEqual({
      ...getPiece(play, 'red-2'),
      memberId: null,
    });
  });
});
