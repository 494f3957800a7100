import type {Team} from 'src/domain/library/types';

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
  const [olderTeam, newerTeam] =
    backupTeam.updatedAt > localTeam.updatedAt
      ? [localTeam, backupTeam]
      : [backupTeam, localTeam];
  // A Map keeps the position of a key's first insertion and the value of its last.
  const membersById = new Map(
    [...localTeam.members, ...olderTeam.members, ...newerTeam.members].map(
      member => [member.id, member],
    ),
  );
  const mergedTeam: Team = {
    id: localTeam.id,
    name: newerTeam.name || olderTeam.name,
    members: [...membersById.values()],
    updatedAt: newerTeam.updatedAt,
  };
  return hasSameContent(mergedTeam, localTeam) ? null : mergedTeam;
}
