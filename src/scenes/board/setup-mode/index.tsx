import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'src/components/Text';
import {MAX_PIECE_COUNTS, countPieces, isPlayer} from 'src/domain/flow/pieces';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {MemberSheet} from 'src/scenes/board/member-sheet';
import {TouchLayer} from 'src/scenes/board/touch-layer';
import {PieceBar} from './PieceBar';
import {styles} from './styles';
import {useSetupViewModel} from './useSetupViewModel';

function PieceCounts(): ReactElement {
  const t = useTranslation();
  const {flow} = useBoard();
  return (
    <View style={styles.counts}>
      {(['player', 'ball'] as const).map(category => (
        <Text key={category} variant="micro" color="textSecondary">
          <Text variant="micro">{`${countPieces(flow.pieces, category)}/${MAX_PIECE_COUNTS[category]} `}</Text>
          {t(`board.setup.${category}Count`)}
        </Text>
      ))}
    </View>
  );
}

export function SetupOverlay(): ReactElement {
  const t = useTranslation();
  const {flow} = useBoard();
  const {touchHandlers, selectedPiece, isAdding, clearSelection} =
    useSetupViewModel();
  return (
    <>
      <TouchLayer {...touchHandlers} />
      {flow.kind === 'tactics' && (
        <MemberSheet
          piece={
            selectedPiece && isPlayer(selectedPiece) ? selectedPiece : undefined
          }
          onClose={clearSelection}
        />
      )}
      {flow.kind === 'practice' && selectedPiece && (
        <PieceBar key={selectedPiece.id} piece={selectedPiece} />
      )}
      {flow.kind === 'practice' && !selectedPiece && (
        <View style={styles.status}>
          <PieceCounts />
          {isAdding && (
            <View style={styles.counts}>
              <Text variant="labelSmall" color="gold">
                {t('board.setup.addMore')}
              </Text>
            </View>
          )}
        </View>
      )}
    </>
  );
}
