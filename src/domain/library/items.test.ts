import {buildFlow, buildNote, buildParalela} from 'test/builders';
import {duplicateItem} from './items';

const formatTitle = title => `${title} (copy)`;

describe('duplicateItem', () => {
  test("the copy of a received flow is the user's own", () => {
    expect(
      duplicateItem(buildFlow({received: true}), formatTitle).received,
    ).toBe(false);
  });

  test('the copy keeps the content, the folder and the tags', () => {
    const flow = buildParalela({folderId: 'match', tags: ['attack']});
    const {pieces, actions, folderId, tags} = flow;
    expect(duplicateItem(flow, formatTitle)).toMatchObject({
      pieces,
      actions,
      folderId,
      tags,
    });
  });

  test('a long title is truncated to 60 characters with its suffix', () => {
    const note = buildNote({title: '🥅'.repeat(60)});
    expect(duplicateItem(note, formatTitle).title).toBe(
      `${'🥅'.repeat(53)} (copy)`,
    );
  });
});
