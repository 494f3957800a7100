import {teamApi} from 'src/data/redux/library/teamApi';
import {assignMember, unassignMember} from 'src/domain/editor/editPieces';
import type {Member} from 'src/domain/library/types';
import {useAppNavigation} from 'src/navigation/routes';
import {useBoard} from 'src/scenes/board/BoardContext';

interface MemberSheetViewModel {
  readonly members: readonly Member[];
  readonly isLoading: boolean;
  readonly hasError: boolean;
  retryLoad(): void;
  /** Null removes the name. */
  chooseMember(member: Member | null): void;
  openTeam(): void;
}

export function useMemberSheetViewModel(
  pieceId: string,
  onClose: () => void,
): MemberSheetViewModel {
  const navigation = useAppNavigation();
  const {applyEdit} = useBoard();
  const {data: team, isLoading, isError, refetch} = teamApi.useFindTeamQuery();
  return {
    members: [...(team?.members ?? [])].sort(
      (first, second) => first.number - second.number,
    ),
    isLoading,
    hasError: isError,
    retryLoad: refetch,
    chooseMember: member => {
      applyEdit(flow =>
        member
          ? assignMember(flow, pieceId, member)
          : unassignMember(flow, pieceId),
      );
      onClose();
    },
    openTeam: () => {
      onClose();
      navigation.navigate('Team');
    },
  };
}
