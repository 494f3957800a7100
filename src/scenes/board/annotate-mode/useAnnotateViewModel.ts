import {useState} from 'react';
import {useToast} from 'src/components/Toast';
import {toCourtPosition} from 'src/domain/court/layout';
import {
  findAnnotationAt,
  isInsideShape,
  isPointTool,
  moveAnnotation,
  scaleAnnotation,
} from 'src/domain/editor/editAnnotations';
import {listAnnotationsAt} from 'src/domain/flow/annotations';
import type {Annotation} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {
  translateByDrag,
  type CourtDrag,
  type CourtTouchHandlers,
} from 'src/scenes/board/touch-layer/drag';
import {
  computeSelectionGeometry,
  findTransformAt,
  getResizeFactor,
  type AnnotationTransform,
} from './selectionGeometry';
import {
  useAnnotationDrawing,
  type AnnotationDrawing,
} from './useAnnotationDrawing';

interface AnnotateViewModel {
  readonly touchHandlers: CourtTouchHandlers;
  readonly drawing: AnnotationDrawing;
  readonly selectedAnnotation: Annotation | undefined;
  readonly activeTransform: AnnotationTransform | null;
}

export function useAnnotateViewModel(): AnnotateViewModel {
  const t = useTranslation();
  const showToast = useToast();
  const {flow, tools, playback, applyEdit, setTools} = useBoard();
  const {layout} = useStage();
  const drawing = useAnnotationDrawing();
  const [activeTransform, setActiveTransform] =
    useState<AnnotationTransform | null>(null);
  const visibleAnnotations = listAnnotationsAt(flow, playback.actionIndex);
  const selectedAnnotation = visibleAnnotations.find(
    ({id}) => id === tools.selectedAnnotationId,
  );

  function handleTap(touch: Point): void {
    // Text and symbols can be placed inside a shape, so those tools select a shape only by its edge.
    const candidates = visibleAnnotations.filter(
      candidate =>
        !isPointTool(tools.annotationTool) ||
        !isInsideShape(candidate, layout, touch),
    );
    const annotation = findAnnotationAt(candidates, layout, touch);
    playback.pause();
    if (annotation || selectedAnnotation) {
      setTools({selectedAnnotationId: annotation?.id ?? null});
    } else if (isPointTool(tools.annotationTool)) {
      drawing.drawAnnotation([touch]);
    } else {
      showToast(t('annotate.dragHint'));
    }
  }

  function startTransform(
    annotation: Annotation,
    touch: Point,
  ): CourtDrag | null {
    const geometry = computeSelectionGeometry(annotation, layout);
    const transform = findTransformAt(geometry, touch);
    setActiveTransform(transform);
    return (
      transform && {
        onEnd: points =>
          applyEdit(current =>
            transform === 'resize'
              ? scaleAnnotation(
                  current,
                  annotation.id,
                  getResizeFactor(geometry, points),
                )
              : moveAnnotation(
                  current,
                  annotation.id,
                  toCourtPosition(
                    layout,
                    translateByDrag(layout.origin, points),
                  ),
                ),
          ),
        onFinalize: () => setActiveTransform(null),
      }
    );
  }

  function startDrag(touch: Point): CourtDrag {
    playback.pause();
    return (
      (selectedAnnotation && startTransform(selectedAnnotation, touch)) ??
      drawing.startDrawing()
    );
  }

  return {
    touchHandlers: {onTap: handleTap, onDragStart: startDrag},
    drawing,
    selectedAnnotation,
    activeTransform,
  };
}
