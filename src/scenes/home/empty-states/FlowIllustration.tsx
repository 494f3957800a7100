import {useState, type ReactElement} from 'react';
import {CourtThumbnail} from 'src/components/CourtThumbnail';
import {applyScript, moveAlong, shootAt} from 'src/domain/editor/script';
import {createFlow, createPiece} from 'src/domain/flow/factories';
import type {Flow} from 'src/domain/flow/types';

/** One player dribbles inside and shoots. */
function buildIllustrationFlow(): Flow {
  const start = {x: 5, y: 15.5};
  const player = createPiece('attacker', start, {team: 'red', number: 7});
  return applyScript(
    createFlow({
      title: '',
      kind: 'practice',
      pieces: [player, createPiece('ball', start)],
    }),
    [
      moveAlong(player.id, [
        [5.8, 12],
        [8.6, 8.8],
        [13, 7.4],
      ]),
      shootAt([9.5, 0]),
    ],
  );
}

export function FlowIllustration({
  size,
}: {
  readonly size: number;
}): ReactElement {
  const [flow] = useState(buildIllustrationFlow);
  return <CourtThumbnail flow={flow} size={size} />;
}
