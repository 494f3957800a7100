import type {BoardTools} from 'src/data/redux/board/boardToolsSlice';
import {
  deleteAnnotation,
  updateAnnotation,
} from 'src/domain/editor/editAnnotations';
import {
  listVariants,
  resolveVariant,
  type AnnotationVariant,
} from 'src/domain/flow/annotations';
import type {Annotation} from 'src/domain/flow/types';
import {useBoard} from 'src/scenes/board/BoardContext';
import {annotationColors} from 'src/theme';

const SIZE_STEPS = [0.7, 1, 1.5, 2.2];

interface StyleBarViewModel {
  readonly color: string;
  readonly size: number;
  readonly variants: readonly AnnotationVariant[];
  readonly selectedVariant: AnnotationVariant | null;
  setColor(colorIndex: number): void;
  setVariant(variant: AnnotationVariant): void;
  setText(text: string): void;
  cycleSize(): void;
  deleteSelection(): void;
}

/** Styles the selected annotation, or the next one if `selection` is undefined. */
export function useStyleBarViewModel(
  selection: Annotation | undefined,
): StyleBarViewModel {
  const {tools, applyEdit, setTools} = useBoard();
  const tool = selection?.tool ?? tools.annotationTool;
  const size = selection?.size ?? tools.annotationSize;

  function applyStyle(
    fields: Parameters<typeof updateAnnotation>[2],
    toolChanges: Partial<BoardTools>,
  ): void {
    setTools(toolChanges);
    if (selection) {
      applyEdit(flow => updateAnnotation(flow, selection.id, fields));
    }
  }

  return {
    color:
      selection?.color.toUpperCase() ??
      annotationColors[tools.annotationColorIndex].value,
    size,
    variants: listVariants(tool),
    selectedVariant: resolveVariant(
      tool,
      selection ? selection.text : tools.annotationVariant,
    ),
    setColor: annotationColorIndex =>
      applyStyle(
        {color: annotationColors[annotationColorIndex].value},
        {annotationColorIndex},
      ),
    setVariant: annotationVariant =>
      applyStyle({text: annotationVariant}, {annotationVariant}),
    setText: text => applyStyle({text}, {}),
    cycleSize: () => {
      const annotationSize =
        SIZE_STEPS.find(step => step > size) ?? SIZE_STEPS[0];
      applyStyle({size: annotationSize}, {annotationSize});
    },
    deleteSelection: () =>
      selection && applyEdit(flow => deleteAnnotation(flow, selection.id)),
  };
}
