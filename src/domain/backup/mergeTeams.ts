import type {Member, Team} from 'src/domain/library/types';

function hasSameContent(first: Team, second: Team): boolean {
  return (
    first.name === second.name &&
    first.members.length === second.members.length &&
    first.members.every(
      ({name, number}, index) =>
        name === second.members[index].name &&
        number === second.members[index].number,
    )
  );
}

/** Shirt numbers are unique, so a backup member is skipped if a member that stays has its number. */
function mergeMembers(
  backupMembers: readonly Member[],
  localMembers: readonly Member[],
  isBackupNewer: boolean,
): Member[] {
  const membersById = new Map(localMembers.map(member => [member.id, member]));
  const candidates = backupMembers.filter(
    ({id}) => isBackupNewer || !membersById.has(id),
  );
  const candidateIds = new Set(candidates.map(({id}) => id));
  const usedNumbers = new Set(
    localMembers
      .filter(({id}) => !candidateIds.has(id))
      .map(({number}) => number),
  );
  for (const member of candidates) {
    if (!usedNumbers.has(member.number)) {
      membersById.set(member.id, member);
    }
  }
  return [...membersById.values()];
}

/**
 * Returns a team with the members of both, or null if that equals `localTeam`. The more recently updated
 * team decides the name and the members that both have.
 */
export function mergeTeams(
  backupTeam: Team | null,
  localTeam: Team | null,
): Team | null {
  if (!backupTeam || !localTeam) {
    return backupTeam;
  }
  const isBackupNewer = backupTeam.updatedAt > localTeam.updatedAt;
  const [olderTeam, newerTeam] = isBackupNewer
    ? [localTeam, backupTeam]
    : [backupTeam, localTeam];
  const mergedTeam: Team = {
    id: localTeam.id,
    name: newerTeam.name || olderTeam.name,
    members: mergeMembers(backupTeam.members, localTeam.members, isBackupNewer),
    updatedAt: newerTeam.updatedAt,
  };
  return hasSameContent(mergedTeam, localTeam) ? null : mergedTeam;
}
