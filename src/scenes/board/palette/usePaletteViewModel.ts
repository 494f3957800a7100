import {COURT_WIDTH_M, VIEW_RANGE_BOUNDS} from 'src/domain/court/court';
import {
  addPiece,
  canAddPiece,
  type PieceTemplate,
} from 'src/domain/editor/editPieces';
import {findFreePosition} from 'src/domain/editor/findFreePosition';
import {TEAM_COLORS} from 'src/domain/flow/types';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';

export const PALETTE_TEMPLATES: readonly PieceTemplate[] = [
  ...TEAM_COLORS.map(team => ({type: 'attacker' as const, team})),
  ...(
    [
      'ball',
      'goalkeeper',
      'free',
      'cone',
      'marker',
      'miniGoal',
      'ladder',
    ] as const
  ).map(type => ({type, team: null})),
];

interface PaletteItem {
  readonly template: PieceTemplate;
  readonly label: string;
  readonly isSelected: boolean;
  readonly isDisabled: boolean;
  /** Adds one piece at a free position, and lets taps on the court add more. */
  addToCourt(): void;
}

export function usePaletteViewModel(): PaletteItem[] {
  const t = useTranslation();
  const {flow, tools, playback, applyEdit, setTools} = useBoard();
  const {minY, maxY} = VIEW_RANGE_BOUNDS[flow.viewRange];
  const viewCenter = tools.zoom?.center ?? {
    x: COURT_WIDTH_M / 2,
    y: (minY + maxY) / 2,
  };

  return PALETTE_TEMPLATES.map((template, paletteIndex) => {
    const isDisabled = !canAddPiece(flow, template.type);
    return {
      template,
      label: t('board.setup.add', {
        piece: t(
          template.team
            ? `board.setup.players.${template.team}`
            : `flow.pieceTypes.${template.type}`,
        ),
      }),
      isSelected: paletteIndex === tools.paletteIndex && !isDisabled,
      isDisabled,
      addToCourt: () => {
        applyEdit(current =>
          addPiece(
            current,
            template,
            findFreePosition(current, template.type, viewCenter),
          ),
        );
        setTools({paletteIndex, selectedPieceId: null});
        playback.setCue({type: 'start'});
      },
    };
  });
}
