import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Button} from 'src/components/Button';
import {useBackHandler} from 'src/components/Sheet/useBackHandler';
import {Text} from 'src/components/Text';
import {PlaybackBar} from 'src/features/playback/PlaybackBar';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {RecordedTracks} from './RecordedTracks';
import {styles} from './styles';

/** The panel keeps one height through a take, so that the court does not resize under the finger. */
export function RecordPanel(): ReactElement {
  const t = useTranslation();
  const {isLandscape} = useWindowLayout();
  const {flow, playback, tools, setMode} = useBoard();
  const isRecording = tools.selectedPieceId !== null;
  const leaveStep = (): void => setMode(isRecording ? 'record' : 'actions');
  useBackHandler(true, leaveStep);
  return (
    <>
      <ScrollView style={isLandscape ? styles.fill : styles.tracks}>
        {flow.defenderTracks.length === 0 ? (
          <Text variant="bodySmall" color="textSecondary">
            {t('defence.record.explanation')}
          </Text>
        ) : (
          <RecordedTracks />
        )}
      </ScrollView>
      <View aria-hidden={isRecording} style={isRecording && styles.untouchable}>
        <PlaybackBar playback={playback} />
      </View>
      <Button
        variant={isRecording ? 'secondary' : 'primary'}
        label={t(isRecording ? 'common.cancel' : 'common.done')}
        onPress={leaveStep}
      />
    </>
  );
}
