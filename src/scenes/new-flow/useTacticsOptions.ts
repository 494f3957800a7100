import {useMemo, useState} from 'react';
import type {ThumbnailOption} from 'src/components/ThumbnailGrid';
import {formationsApi} from 'src/data/redux/library/formationsApi';
import {
  SET_PIECE_SHAPES,
  type DefenceMode,
  type Flow,
  type Formation,
  type SetPieceShape,
  type SetPlay,
} from 'src/domain/flow/types';
import {createTacticsFlow} from 'src/domain/presets/createTacticsFlow';
import {
  PRESET_FORMATION_IDS,
  getPresetFormation,
} from 'src/domain/presets/formations';
import {
  DEFAULT_SET_PIECE_SHAPE,
  getSetPlayFormation,
  type CourtSide,
  type Restart,
} from 'src/domain/presets/setPlays';
import {useTranslation} from 'src/i18n';
import type {Translate} from 'src/i18n/types';

export interface TacticsChoices {
  readonly formationId: string;
  readonly setPlay: SetPlay;
  readonly side: CourtSide;
  readonly shape: SetPieceShape;
  readonly defenceMode: DefenceMode;
}

export interface TacticsOptions {
  readonly choices: TacticsChoices;
  /** The formations, or the defensive shapes when a set play is chosen. */
  readonly thumbnails: readonly ThumbnailOption[];
  readonly hasFormationError: boolean;
  retryFormations(): void;
  changeChoices(changes: Partial<TacticsChoices>): void;
  buildFlow(): Flow;
}

const INITIAL_CHOICES: TacticsChoices = {
  formationId: '3-1',
  setPlay: 'none',
  side: 'right',
  shape: DEFAULT_SET_PIECE_SHAPE,
  defenceMode: 'auto',
};

function isNamedPreset(id: string): id is 'powerPlay' | 'goalClearance' {
  return id === 'powerPlay' || id === 'goalClearance';
}

function buildSetPlayFlow(
  t: Translate,
  setPlay: Restart,
  {side, shape, defenceMode}: TacticsChoices,
): Flow {
  return createTacticsFlow({
    title: t(`flow.setPlays.${setPlay}`),
    formation: getSetPlayFormation(setPlay, side),
    defenceMode,
    setPlay,
    setPieceShape: shape,
  });
}

function buildFormationFlow(
  t: Translate,
  formation: Formation,
  defenceMode: DefenceMode,
): Flow {
  const hasOwnName = !formation.builtIn || isNamedPreset(formation.id);
  const title = hasOwnName
    ? formation.name
    : t('newFlow.defaultTitles.formation', {formation: formation.name});
  return createTacticsFlow({title, formation, defenceMode});
}

export function useTacticsOptions(): TacticsOptions {
  const t = useTranslation();
  const [choices, setChoices] = useState(INITIAL_CHOICES);
  const {
    data: savedFormations,
    isError,
    refetch,
  } = formationsApi.useListFormationsQuery();
  const {setPlay} = choices;
  const changeChoices = (changes: Partial<TacticsChoices>): void =>
    setChoices(current => ({...current, ...changes}));

  const previews = useMemo(() => {
    const presets = PRESET_FORMATION_IDS.map(id =>
      getPresetFormation(
        id,
        isNamedPreset(id) ? t(`flow.formations.${id}`) : id,
      ),
    );
    return [...presets, ...(savedFormations ?? [])].map(formation => ({
      formation,
      flow: buildFormationFlow(t, formation, 'none'),
    }));
  }, [savedFormations, t]);
  const selectedPreview =
    previews.find(({formation}) => formation.id === choices.formationId) ??
    previews[0];

  const thumbnails =
    setPlay === 'none'
      ? previews.map(({formation, flow}) => ({
          key: formation.id,
          label: formation.name,
          flow,
          isSelected: formation === selectedPreview.formation,
          onSelect: () => changeChoices({formationId: formation.id}),
        }))
      : SET_PIECE_SHAPES.map(shape => ({
          key: shape,
          label: t(`defence.shapes.${shape}`),
          flow: buildSetPlayFlow(t, setPlay, {
            ...choices,
            shape,
            defenceMode: 'auto',
          }),
          isSelected: shape === choices.shape,
          onSelect: () => changeChoices({shape}),
        }));

  return {
    choices,
    thumbnails,
    hasFormationError: isError,
    retryFormations: refetch,
    changeChoices,
    buildFlow: () =>
      setPlay === 'none'
        ? buildFormationFlow(t, selectedPreview.formation, choices.defenceMode)
        : buildSetPlayFlow(t, setPlay, choices),
  };
}
