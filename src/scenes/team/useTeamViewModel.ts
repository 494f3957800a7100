import {useState} from 'react';
import {useAppDispatch} from 'src/data/redux/hooks';
import {teamApi, updateTeam} from 'src/data/redux/library/teamApi';
import type {Member} from 'src/domain/library/types';
import {removeMember, sortMembers} from 'src/domain/team/members';
import {
  useConfirmedDeletion,
  type ConfirmedDeletion,
} from 'src/features/library/useConfirmedDeletion';

type TeamSheet =
  | {readonly type: 'name' | 'squad'}
  | {readonly type: 'member'; readonly member: Member | null};

export interface TeamViewModel {
  readonly isLoading: boolean;
  readonly hasError: boolean;
  readonly name: string;
  /** In order of shirt number. */
  readonly members: readonly Member[];
  readonly sheet: TeamSheet | null;
  readonly deletion: ConfirmedDeletion<Member>;
  retryLoad(): void;
  openSheet(sheet: TeamSheet): void;
  closeSheet(): void;
  renameTeam(name: string): Promise<void>;
}

export function useTeamViewModel(): TeamViewModel {
  const dispatch = useAppDispatch();
  const {data, isLoading, isError, refetch} = teamApi.useFindTeamQuery();
  const [sheet, setSheet] = useState<TeamSheet | null>(null);
  const deletion = useConfirmedDeletion<Member>(member =>
    dispatch(updateTeam(team => removeMember(team, member.id))),
  );
  return {
    isLoading,
    hasError: isError,
    name: data?.name ?? '',
    members: sortMembers(data?.members ?? []),
    sheet,
    deletion,
    retryLoad: refetch,
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
    renameTeam: name => dispatch(updateTeam(team => ({...team, name}))),
  };
}
