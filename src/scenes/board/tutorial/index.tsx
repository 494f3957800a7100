import type {ReactElement, ReactNode} from 'react';
import {BrandMark} from 'src/components/BrandMark';
import {Button} from 'src/components/Button';
import {ErrorState} from 'src/components/ErrorState';
import {Header} from 'src/components/Header';
import {LoadingState} from 'src/components/LoadingState';
import {Screen} from 'src/components/Screen';
import type {Flow} from 'src/domain/flow/types';
import {PlaybackBar} from 'src/features/playback/PlaybackBar';
import {useTranslation} from 'src/i18n';
import {HolderRing} from 'src/scenes/board/actions-mode/HolderRing';
import {BoardContext} from 'src/scenes/board/BoardContext';
import {BoardFrame} from 'src/scenes/board/BoardFrame';
import {Stage} from 'src/scenes/board/stage';
import {GestureGuide} from './GestureGuide';
import {StepCard} from './StepCard';
import {useTutorialSession} from './useTutorialSession';
import {useTutorialViewModel} from './useTutorialViewModel';

interface TutorialBoardProps {
  readonly flow: Flow;
  readonly header: ReactNode;
  readonly onFinish: () => void;
}

function TutorialBoard({
  flow,
  header,
  onFinish,
}: TutorialBoardProps): ReactElement {
  const {session, step} = useTutorialSession(flow);
  return (
    <BoardContext value={session}>
      <BoardFrame
        header={header}
        stage={
          <Stage underlay={<HolderRing />}>
            <GestureGuide step={step} />
          </Stage>
        }>
        <StepCard step={step} onFinish={onFinish} />
        <PlaybackBar playback={session.playback} />
      </BoardFrame>
    </BoardContext>
  );
}

export function TutorialScene(): ReactElement {
  const t = useTranslation();
  const {flow, hasLoadError, retryLoad, finishTutorial} =
    useTutorialViewModel();
  const header = (
    <Header
      title={t('tutorial.title')}
      isTitleCentered={false}
      leading={<BrandMark size={26} />}>
      <Button
        variant="plain"
        label={t('tutorial.skip')}
        onPress={finishTutorial}
      />
    </Header>
  );
  if (flow) {
    return (
      <TutorialBoard flow={flow} header={header} onFinish={finishTutorial} />
    );
  }
  return (
    <Screen>
      {header}
      {hasLoadError ? <ErrorState onRetry={retryLoad} /> : <LoadingState />}
    </Screen>
  );
}
