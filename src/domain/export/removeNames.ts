import type {Flow} from 'src/domain/flow/types';

/** Removes the name from every piece. Shirt numbers and typed text are kept. */
export function removeNames(flow: Flow): Flow {
  return {
    ...flow,
    pieces: flow.pieces.map(piece => ({...piece, memberId: null, name: null})),
  };
}
