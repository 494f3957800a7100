import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from 'src/components/Chip';
import {Text} from 'src/components/Text';
import {clearDefenderTrack} from 'src/domain/editor/editDefence';
import {getPiece} from 'src/domain/flow/pieces';
import {useTranslation} from 'src/i18n';
import {formatPieceLabel} from 'src/i18n/flowLabels';
import {useBoard} from 'src/scenes/board/BoardContext';
import {styles} from './styles';

/** Lists the recorded defenders, each with its redo and clear buttons. */
export function RecordedTracks(): ReactElement {
  const t = useTranslation();
  const {flow, tools, applyEdit, setMode, setTools} = useBoard();
  const isRecording = tools.selectedPieceId !== null;

  function redoTrack(pieceId: string): void {
    setMode('record');
    setTools({selectedPieceId: pieceId});
  }

  return (
    <View>
      {flow.defenderTracks.map(({pieceId}) => {
        const defender = formatPieceLabel(t, getPiece(flow, pieceId));
        return (
          <View key={pieceId} style={styles.trackRow}>
            <Text variant="label" style={styles.fill}>
              {t('defence.record.recorded', {defender})}
            </Text>
            <Chip
              label={t('defence.record.redo')}
              accessibilityLabel={t('defence.record.redoLabel', {defender})}
              isDisabled={isRecording || flow.actions.length === 0}
              onPress={() => redoTrack(pieceId)}
            />
            <Chip
              label={t('defence.record.clear')}
              accessibilityLabel={t('defence.record.clearLabel', {defender})}
              isDisabled={isRecording}
              onPress={() =>
                applyEdit(current => clearDefenderTrack(current, pieceId))
              }
            />
          </View>
        );
      })}
    </View>
  );
}
