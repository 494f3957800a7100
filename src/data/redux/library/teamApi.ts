import {teamSaved} from 'src/data/redux/events';
import type {AppThunk} from 'src/data/redux/types';
import {createId} from 'src/domain/createId';
import type {Team} from 'src/domain/library/types';
import {libraryApi, refreshQueries} from './libraryApi';

export const teamApi = libraryApi.injectEndpoints({
  endpoints: build => ({
    findTeam: build.query<Team | null, void>({
      query:
        () =>
        ({repositories}) =>
          repositories.team.find(),
      providesTags: ['Team'],
    }),
  }),
});

/** Applies `edit` to the stored team, or to an empty one. Rejects if the write fails. */
export function updateTeam(
  edit: (team: Team) => Team,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, {repositories, enqueueWrite}) =>
    enqueueWrite(async () => {
      const storedTeam = (await repositories.team.find()) ?? {
        id: createId(),
        name: '',
        members: [],
        updatedAt: 0,
      };
      const team = {...edit(storedTeam), updatedAt: Date.now()};
      await repositories.team.save(team);
      dispatch(teamSaved(team));
      await dispatch(refreshQueries(['Team', 'Flow']));
    });
}
