import type {Formation} from 'src/domain/flow/types';
import {libraryApi} from './libraryApi';

export const formationsApi = libraryApi.injectEndpoints({
  endpoints: build => ({
    listFormations: build.query<Formation[], void>({
      query:
        () =>
        ({repositories}) =>
          repositories.formations.list(),
      providesTags: ['Formation'],
    }),
    saveFormation: build.mutation<null, Formation>({
      query:
        formation =>
        ({repositories}) =>
          repositories.formations.save(formation),
      invalidatesTags: ['Formation'],
    }),
    deleteFormation: build.mutation<null, string>({
      query:
        id =>
        ({repositories}) =>
          repositories.formations.delete(id),
      invalidatesTags: ['Formation'],
    }),
  }),
});
