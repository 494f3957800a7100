import type {Member, Team} from 'src/domain/library/types';
import type {SqlExecutor} from './connection';
import {IN_JSON_LIST, selectRows, upsertRecord} from './statements';
import {MEMBERS, TEAMS} from './tables';

export async function readMembers(executor: SqlExecutor): Promise<Member[]> {
  const rows = await selectRows(
    executor,
    'SELECT id, name, number FROM members ORDER BY listIndex',
  );
  return rows.map(row => ({
    id: String(row.id),
    name: String(row.name),
    number: Number(row.number),
  }));
}

export async function readTeam(executor: SqlExecutor): Promise<Team | null> {
  const [row] = await selectRows(executor, 'SELECT * FROM teams');
  return row
    ? {
        id: String(row.id),
        name: String(row.name),
        updatedAt: Number(row.updatedAt),
        members: await readMembers(executor),
      }
    : null;
}

/** Replaces the device's only team. */
export async function writeTeam(
  executor: SqlExecutor,
  team: Team,
): Promise<void> {
  await upsertRecord(executor, TEAMS, team);
  for (const [listIndex, member] of team.members.entries()) {
    await upsertRecord(executor, MEMBERS, {
      ...member,
      teamId: team.id,
      listIndex,
    });
    await executor.execute(
      'UPDATE pieces SET name = ?, number = ? WHERE memberId = ?',
      [member.name, member.number, member.id],
    );
  }
  const memberIds = JSON.stringify(team.members.map(({id}) => id));
  await executor.execute(
    `UPDATE pieces SET name = NULL WHERE memberId IS NOT NULL AND memberId NOT ${IN_JSON_LIST}`,
    [memberIds],
  );
  await executor.execute(`DELETE FROM members WHERE id NOT ${IN_JSON_LIST}`, [
    memberIds,
  ]);
  await executor.execute('DELETE FROM teams WHERE id <> ?', [team.id]);
}
