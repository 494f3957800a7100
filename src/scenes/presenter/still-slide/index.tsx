import {useState, type ReactElement} from 'react';
import type {Flow} from 'src/domain/flow/types';
import {getStillDurationMs} from 'src/domain/note/slideTiming';
import {FlowPlayer, useFlowPlayer} from 'src/features/playback/FlowPlayer';
import {SlideFrame} from 'src/scenes/presenter/slide-frame';
import type {SlideProps} from 'src/scenes/presenter/types';
import {useTimeout} from 'src/scenes/presenter/useTimeout';
import {CountdownBar} from './CountdownBar';
import {EntryCard} from './EntryCard';

function StillCourt({flow}: {readonly flow: Flow}): ReactElement {
  return <FlowPlayer player={useFlowPlayer(flow)} />;
}

/** Shows an entry with nothing to animate: it has no flow, an unreadable one, or one with no actions. */
export function StillSlide({entry, viewModel}: SlideProps): ReactElement {
  const [isPlaying, setIsPlaying] = useState(true);
  const delayMs =
    isPlaying && !viewModel.isLooping ? getStillDurationMs(entry) : null;
  useTimeout(() => viewModel.showEntry(entry.index + 1), delayMs);
  return (
    <SlideFrame
      entry={entry}
      viewModel={viewModel}
      playback={{
        isPlaying,
        play: () => setIsPlaying(true),
        pause: () => setIsPlaying(false),
      }}
      timeline={<CountdownBar durationMs={delayMs} />}>
      {entry.flow ? (
        <StillCourt flow={entry.flow} />
      ) : (
        <EntryCard entry={entry} onScroll={() => setIsPlaying(false)} />
      )}
    </SlideFrame>
  );
}
