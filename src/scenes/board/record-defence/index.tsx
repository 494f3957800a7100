import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'src/components/Text';
import {findDefenderTarget} from 'src/domain/editor/hitTest';
import {getPiece} from 'src/domain/flow/pieces';
import type {Point} from 'src/domain/geometry/point';
import {useTranslation} from 'src/i18n';
import {formatPieceLabel} from 'src/i18n/flowLabels';
import {useBoard} from 'src/scenes/board/BoardContext';
import {CourtDock, CourtHint} from 'src/scenes/board/stage/CourtDock';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {usePieceTargets} from 'src/scenes/board/stage/usePieceTargets';
import {TouchLayer} from 'src/scenes/board/touch-layer';
import {styles} from './styles';
import {useRecordingViewModel} from './useRecordingViewModel';

function DefenderChoice(): ReactElement {
  const t = useTranslation();
  const {flow, setTools} = useBoard();
  const {layout} = useStage();
  const {listTargets} = usePieceTargets();
  const chooseDefender = (touch: Point): void =>
    setTools({
      selectedPieceId:
        findDefenderTarget(flow, listTargets(), layout, touch)?.piece.id ??
        null,
    });
  return (
    <>
      <TouchLayer
        onTap={chooseDefender}
        onDragStart={touch => ({onEnd: () => chooseDefender(touch)})}
      />
      <CourtDock>
        <CourtHint text={t('defence.record.choose')} />
      </CourtDock>
    </>
  );
}

function Recording({defenderId}: {readonly defenderId: string}): ReactElement {
  const t = useTranslation();
  const {flow} = useBoard();
  const {countdown, touchHandlers} = useRecordingViewModel(defenderId);
  const defender = formatPieceLabel(t, getPiece(flow, defenderId));
  return (
    <>
      <TouchLayer {...touchHandlers} />
      <View style={styles.recordingFrame}>
        {countdown > 0 && (
          <View style={styles.countdown}>
            <Text variant="display" color="gold">
              {countdown}
            </Text>
          </View>
        )}
        <CourtDock>
          <CourtHint
            text={t(
              countdown > 0
                ? 'defence.record.countdown'
                : 'defence.record.recording',
              {defender},
            )}
          />
        </CourtDock>
      </View>
    </>
  );
}

export function RecordOverlay(): ReactElement {
  const {selectedPieceId} = useBoard().tools;
  const {layout} = useStage();
  // The dragged position is in view coordinates, so a take restarts when the layout changes.
  return selectedPieceId === null ? (
    <DefenderChoice />
  ) : (
    <Recording key={JSON.stringify(layout)} defenderId={selectedPieceId} />
  );
}
