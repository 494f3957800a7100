import {useMemo, type ReactElement} from 'react';
import {CourtThumbnail} from 'src/components/CourtThumbnail';
import type {Formation} from 'src/domain/flow/types';
import {createTacticsFlow} from 'src/domain/presets/createTacticsFlow';

interface Props {
  readonly formation: Formation;
  readonly size: number;
}

export function FormationThumbnail({formation, size}: Props): ReactElement {
  const flow = useMemo(
    () =>
      createTacticsFlow({
        title: formation.name,
        formation,
        defenceMode: 'none',
      }),
    [formation],
  );
  return <CourtThumbnail flow={flow} size={size} />;
}
