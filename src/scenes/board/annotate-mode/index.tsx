import type {ReactElement} from 'react';
import {PromptSheet} from 'src/components/PromptSheet';
import {MAX_ANNOTATION_TEXT_LENGTH} from 'src/domain/limits';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {TouchLayer} from 'src/scenes/board/touch-layer';
import {SelectedAnnotation} from './SelectedAnnotation';
import {StyleBar} from './StyleBar';
import {useAnnotateViewModel} from './useAnnotateViewModel';

export function AnnotateOverlay(): ReactElement {
  const t = useTranslation();
  const {playback} = useBoard();
  const {touchHandlers, drawing, selectedAnnotation, activeTransform} =
    useAnnotateViewModel();
  return (
    <>
      {selectedAnnotation && (
        <SelectedAnnotation
          annotation={selectedAnnotation}
          activeTransform={activeTransform}
        />
      )}
      <TouchLayer {...touchHandlers} />
      {!playback.isPlaying && <StyleBar selection={selectedAnnotation} />}
      <PromptSheet
        isOpen={drawing.isAskingForText}
        onClose={drawing.cancelText}
        title={t('annotate.addText')}
        label={t('annotate.tools.text')}
        maxLength={MAX_ANNOTATION_TEXT_LENGTH}
        onSubmit={drawing.submitText}
      />
    </>
  );
}
