import {useRef, useState} from 'react';
import {useAppDispatch} from 'src/data/redux/hooks';
import {updateTeam} from 'src/data/redux/library/teamApi';
import type {Team} from 'src/domain/library/types';

interface TeamSubmit {
  readonly hasSaveError: boolean;
  /** Resolves to whether `edit` was stored. A call made during another is ignored. */
  submitEdit(edit: (team: Team) => Team): Promise<boolean>;
}

export function useTeamSubmit(): TeamSubmit {
  const dispatch = useAppDispatch();
  const [hasSaveError, setHasSaveError] = useState(false);
  const isSavingRef = useRef(false);

  async function submitEdit(edit: (team: Team) => Team): Promise<boolean> {
    if (isSavingRef.current) {
      return false;
    }
    isSavingRef.current = true;
    setHasSaveError(false);
    try {
      await dispatch(updateTeam(edit));
      return true;
    } catch {
      setHasSaveError(true);
      return false;
    } finally {
      isSavingRef.current = false;
    }
  }

  return {hasSaveError, submitEdit};
}
