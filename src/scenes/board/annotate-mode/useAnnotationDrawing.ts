import {useState} from 'react';
import {toCourtPosition} from 'src/domain/court/layout';
import {getAnnotationStrokeWidth} from 'src/domain/drawing/annotationGeometry';
import {addAnnotation, isPointTool} from 'src/domain/editor/editAnnotations';
import {resolveVariant} from 'src/domain/flow/annotations';
import type {Path} from 'src/domain/geometry/path';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useStage} from 'src/scenes/board/stage/StageContext';
import type {CourtDrag} from 'src/scenes/board/touch-layer/drag';
import {annotationColors} from 'src/theme';

export interface AnnotationDrawing {
  /** True while the text of a new text annotation is asked for. */
  readonly isAskingForText: boolean;
  startDrawing(): CourtDrag;
  /** Adds the current tool's annotation along `points`, in view coordinates. */
  drawAnnotation(points: Path): void;
  submitText(text: string): void;
  cancelText(): void;
}

export function useAnnotationDrawing(): AnnotationDrawing {
  const {tools, playback, applyEdit, setTools} = useBoard();
  const {layout} = useStage();
  const [textTrace, setTextTrace] = useState<Path | null>(null);
  const {annotationTool: tool, annotationSize: size} = tools;
  const color = annotationColors[tools.annotationColorIndex].value;
  const variant = resolveVariant(tool, tools.annotationVariant);

  function addAlong(trace: Path, text: string | null): void {
    applyEdit(flow =>
      addAnnotation(
        flow,
        {actionIndex: playback.actionIndex, tool, text, color, size},
        trace,
      ),
    );
  }

  function drawAnnotation(points: Path): void {
    const trace = points.map(point => toCourtPosition(layout, point));
    if (tool === 'text') {
      setTextTrace(trace);
    } else {
      addAlong(trace, variant);
    }
  }

  function startDrawing(): CourtDrag {
    const shape = variant ?? (tool === 'distance' ? 'line' : 'path');
    setTools({selectedAnnotationId: null});
    return {
      trace: isPointTool(tool)
        ? undefined
        : {shape, color, width: getAnnotationStrokeWidth(layout, size)},
      onEnd: drawAnnotation,
    };
  }

  return {
    isAskingForText: textTrace !== null,
    startDrawing,
    drawAnnotation,
    submitText: text => textTrace && addAlong(textTrace, text),
    cancelText: () => setTextTrace(null),
  };
}
