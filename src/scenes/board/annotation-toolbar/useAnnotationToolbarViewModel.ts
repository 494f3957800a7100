import type {AnnotationTool} from 'src/domain/flow/types';
import {useBoard} from 'src/scenes/board/BoardContext';

interface AnnotationToolbarViewModel {
  readonly selectedTool: AnnotationTool;
  selectTool(tool: AnnotationTool): void;
}

export function useAnnotationToolbarViewModel(): AnnotationToolbarViewModel {
  const {tools, setTools} = useBoard();
  return {
    selectedTool: tools.annotationTool,
    selectTool: annotationTool =>
      setTools({annotationTool, selectedAnnotationId: null}),
  };
}
