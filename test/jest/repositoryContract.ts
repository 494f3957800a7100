import {deleteAction} from 'src/domain/editor/editActions';
import {assignMark, recordDefenderTrack} from 'src/domain/editor/editDefence';
import {assignMember} from 'src/domain/editor/editPieces';
import {getPiece} from 'src/domain/flow/pieces';
import {UNFILTERED_QUERY} from 'src/domain/library/query';
import {getPresetFormation} from 'src/domain/presets/formations';
import type {Repositories} from 'src/repositories';
import {
  buildAnnotation,
  buildEntry,
  buildFlow,
  buildNote,
  buildParalela,
} from 'test/builders';

const FIRST_PAGE = {offset: 0, limit: 50};
const KEN = {id: 'member-1', name: 'Ken', number: 7};
const TEAM = {id: 'team-1', name: 'Reds', updatedAt: 1, members: [KEN]};
const FOLDER = {id: 'folder-1', name: 'Set plays', kind: 'flow'} as const;

/** Declares the tests that every implementation of Repositories must pass. */
export function describeRepositoryContract(
  name: string,
  createRepositories: () => Repositories,
) {
  describe(`repositories on ${name}`, () => {
    let repositories: Repositories;

    const findFlow = async id =>
      (await repositories.flows.findByIds([id])).items[0];
    const findNote = async id =>
      (await repositories.notes.findByIds([id])).items[0];
    const listTitles = async (query = {}, range = FIRST_PAGE) =>
      (
        await repositories.flows.list({...UNFILTERED_QUERY, ...query}, range)
      ).items.map(flow => flow.title);
    const saveFlows = (...fieldSets) =>
      repositories.saveBatch({
        folders: [FOLDER],
        flows: fieldSets.map(fields => buildFlow(fields)),
      });

    async function saveFlowWithKen() {
      const flow = assignMember(buildFlow(), 'red-0', KEN);
      await repositories.saveBatch({team: TEAM, flows: [flow]});
      return flow;
    }

    async function saveNoteWithFlow() {
      const flow = buildFlow();
      const note = buildNote({
        tags: ['u12'],
        entries: [
          buildEntry({flowId: flow.id}),
          buildEntry({title: 'Water break'}),
        ],
      });
      await repositories.saveBatch({flows: [flow], notes: [note, buildNote()]});
      return {flow, note};
    }

    beforeEach(async () => {
      repositories = createRepositories();
      await repositories.open();
    });

    test('a flow with every kind of child reloads unchanged', async () => {
      const annotatedFlow = buildParalela({
        tags: ['b', 'a'],
        annotations: [buildAnnotation()],
      });
      const flow = recordDefenderTrack(
        assignMark(annotatedFlow, 'blue-0', 'red-1'),
        'blue-1',
        [{tMs: 0, x: 3, y: 4}],
      );
      await repositories.flows.save(flow);
      expect(await findFlow(flow.id)).toEqual(flow);
    });

    test('saving a flow again replaces its children', async () => {
      const flow = buildParalela();
      await repositories.flows.save(flow);
      await repositories.flows.save(deleteAction(flow, 3));
      expect((await findFlow(flow.id)).actions).toHaveLength(3);
    });

    test('pinned flows come first, then the most recently updated', async () => {
      await saveFlows(
        {title: 'old', updatedAt: 2},
        {title: 'pinned', updatedAt: 1, pinned: true},
        {title: 'new', updatedAt: 3},
      );
      expect(await listTitles()).toEqual(['pinned', 'new', 'old']);
    });

    test('a page range selects a slice of the list', async () => {
      await saveFlows(
        {title: 'a', updatedAt: 3},
        {title: 'b', updatedAt: 2},
        {title: 'c', updatedAt: 1},
      );
      expect(await listTitles({}, {offset: 1, limit: 1})).toEqual(['b']);
    });

    test.each([
      ['PIVO', 'Pivô lay-off'],
      ['ｐｉｖｏ', 'Pivô lay-off'],
      ['off pivo', 'Pivô lay-off'],
      ['ﾋﾟｳﾞｫ', 'ピヴォ当て'],
      ['%', '100% press'],
      ["'", "Ken's corner"],
    ])('the search text "%s" matches only "%s"', async (searchText, title) => {
      await saveFlows({title}, {title: 'Other'});
      expect(await listTitles({searchText})).toEqual([title]);
    });

    test('search covers tags', async () => {
      await saveFlows({title: 'a', tags: ['warm-up']}, {title: 'b'});
      expect(await listTitles({searchText: 'warm'})).toEqual(['a']);
    });

    test('search covers the description of a note', async () => {
      const note = buildNote({description: 'Keep the ball'});
      await repositories.saveBatch({notes: [note, buildNote()]});
      expect(
        (
          await repositories.notes.list(
            {...UNFILTERED_QUERY, searchText: 'ball'},
            FIRST_PAGE,
          )
        ).items,
      ).toEqual([note]);
    });

    test('a tag filter requires every tag', async () => {
      await saveFlows(
        {title: 'both', tags: ['x', 'y']},
        {title: 'one', tags: ['x']},
      );
      expect(await listTitles({tags: ['x', 'y']})).toEqual(['both']);
    });

    test('a folder filter lists only that folder', async () => {
      await saveFlows(
        {title: 'inside', folderId: FOLDER.id},
        {title: 'outside'},
      );
      expect(await listTitles({folderId: FOLDER.id})).toEqual(['inside']);
    });

    test('tags are listed once, most used first', async () => {
      await saveFlows({tags: ['a', 'z']}, {tags: ['z']});
      expect(await repositories.flows.listTags()).toEqual(['z', 'a']);
    });

    test('countOwn skips received and excluded flows', async () => {
      await saveFlows({}, {received: true}, {id: 'excluded'});
      expect(await repositories.flows.countOwn(['excluded'])).toBe(1);
    });

    test('saving a flow again keeps the note entries that use it', async () => {
      const {flow, note} = await saveNoteWithFlow();
      await repositories.flows.save({...flow, title: 'Renamed'});
      expect(await findNote(note.id)).toEqual(note);
    });

    test('deleting a flow deletes only its note entries', async () => {
      const {flow, note} = await saveNoteWithFlow();
      await repositories.flows.delete(flow.id);
      expect((await findNote(note.id)).entries).toEqual([note.entries[1]]);
    });

    test('listByFlow returns the notes that use a flow', async () => {
      const {flow, note} = await saveNoteWithFlow();
      expect((await repositories.notes.listByFlow(flow.id)).items).toEqual([
        note,
      ]);
    });

    test('deleting a note keeps its flows', async () => {
      const {flow, note} = await saveNoteWithFlow();
      await repositories.notes.delete(note.id);
      expect([await findNote(note.id), await findFlow(flow.id)]).toEqual([
        undefined,
        flow,
      ]);
    });

    test('deleting a folder keeps its flows', async () => {
      await saveFlows({id: 'flow-1', folderId: FOLDER.id});
      await repositories.folders.delete(FOLDER.id);
      expect((await findFlow('flow-1')).folderId).toBeNull();
    });

    test('a flow that names a deleted folder is saved outside any folder', async () => {
      await saveFlows({id: 'flow-1', folderId: 'deleted'});
      expect((await findFlow('flow-1')).folderId).toBeNull();
    });

    test('the team reloads unchanged', async () => {
      await repositories.team.save(TEAM);
      expect(await repositories.team.find()).toEqual(TEAM);
    });

    test('editing a member updates its pieces', async () => {
      const flow = await saveFlowWithKen();
      await repositories.team.save({
        ...TEAM,
        members: [{...KEN, name: 'Kenji', number: 8}],
      });
      expect(getPiece(await findFlow(flow.id), 'red-0')).toMatchObject({
        name: 'Kenji',
        number: 8,
      });
    });

    test('removing a member unassigns its pieces', async () => {
      const flow = await saveFlowWithKen();
      await repositories.team.save({...TEAM, members: []});
      expect(getPiece(await findFlow(flow.id), 'red-0')).toMatchObject({
        memberId: null,
        name: null,
        number: 7,
      });
    });

    test('a custom formation reloads unchanged', async () => {
      const formation = {
        ...getPresetFormation('2-2'),
        id: 'custom',
        builtIn: false,
      };
      await repositories.formations.save(formation);
      expect(await repositories.formations.list()).toEqual([formation]);
    });

    test('deleting a formation leaves its flows unchanged', async () => {
      const flow = buildFlow({formationId: 'custom'});
      await repositories.saveBatch({
        formations: [{...getPresetFormation('2-2'), id: 'custom'}],
        flows: [flow],
      });
      await repositories.formations.delete('custom');
      expect(await findFlow(flow.id)).toEqual(flow);
    });
  });
}
