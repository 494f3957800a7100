import {useState, type ReactElement} from 'react';
import {ColorSwatch} from 'src/components/ColorSwatch';
import {getGlyphSize} from 'src/components/Court/PieceGlyph';
import {Dialog} from 'src/components/Dialog';
import {IconButton} from 'src/components/IconButton';
import {toPosition} from 'src/domain/court/court';
import {toViewPoint} from 'src/domain/court/layout';
import {canRotatePiece} from 'src/domain/editor/editPieces';
import {isPlayer} from 'src/domain/flow/pieces';
import {TEAM_COLORS, type Piece} from 'src/domain/flow/types';
import {useTranslation} from 'src/i18n';
import {formatPieceLabel} from 'src/i18n/flowLabels';
import {MemberSheet} from 'src/scenes/board/member-sheet';
import {CourtBar, CourtDock} from 'src/scenes/board/stage/CourtDock';
import {PieceRing} from 'src/scenes/board/stage/PieceRing';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {pieceColors} from 'src/theme';
import {styles} from './styles';
import {usePieceBarViewModel} from './usePieceBarViewModel';

/** The controls of a drill's selected piece. */
export function PieceBar({piece}: {readonly piece: Piece}): ReactElement {
  const t = useTranslation();
  const {layout} = useStage();
  const viewModel = usePieceBarViewModel(piece);
  const [isAssigning, setIsAssigning] = useState(false);
  return (
    <>
      <PieceRing
        pieceId={piece.id}
        radius={
          getGlyphSize({...piece, name: null}, layout.pieceRadius).width / 2 + 2
        }
        style={styles.selectionRing}
      />
      <CourtDock avoidedPoint={toViewPoint(layout, toPosition(piece))}>
        <CourtBar>
          {viewModel.canRecolor &&
            TEAM_COLORS.map(team => (
              <ColorSwatch
                key={team}
                color={pieceColors[team].fill}
                label={t(`flow.teams.${team}`)}
                isSelected={team === piece.team}
                onPress={() => viewModel.setTeam(team)}
              />
            ))}
          {canRotatePiece(piece) && (
            <IconButton
              icon="rotate-right"
              label={t('board.setup.rotate')}
              onPress={viewModel.rotateByStep}
            />
          )}
          {isPlayer(piece) && (
            <IconButton
              icon="account-outline"
              label={t('board.setup.assign')}
              onPress={() => setIsAssigning(true)}
            />
          )}
          <IconButton
            icon="trash-can-outline"
            label={t('board.setup.remove')}
            onPress={viewModel.requestRemoval}
          />
        </CourtBar>
      </CourtDock>
      <MemberSheet
        piece={isAssigning ? piece : undefined}
        onClose={() => setIsAssigning(false)}
      />
      {viewModel.pendingRemovalCount > 0 && (
        <Dialog
          title={t('board.setup.removeTitle', {
            piece: formatPieceLabel(t, piece),
          })}
          message={t('board.setup.removeMessage', {
            count: viewModel.pendingRemovalCount,
          })}
          confirmLabel={t('board.setup.remove')}
          onConfirm={viewModel.confirmRemoval}
          onCancel={viewModel.cancelRemoval}
        />
      )}
    </>
  );
}
