import type {Annotation, AnnotationTool, FlowContent} from './types';

const SHAPE_VARIANTS = ['ellipse', 'rectangle', 'triangle'] as const;
const SYMBOL_VARIANTS = ['star', 'cross', 'check', 'warning'] as const;

export type AnnotationVariant =
  (typeof SHAPE_VARIANTS)[number] | (typeof SYMBOL_VARIANTS)[number];

export function listVariants(
  tool: AnnotationTool,
): readonly AnnotationVariant[] {
  if (tool === 'shape') {
    return SHAPE_VARIANTS;
  }
  return tool === 'symbol' ? SYMBOL_VARIANTS : [];
}

/** Returns the variant of `tool` named `name`, else its first, or null if the tool has none. */
export function resolveVariant(
  tool: AnnotationTool,
  name: string | null,
): AnnotationVariant | null {
  const variants = listVariants(tool);
  return variants.find(variant => variant === name) ?? variants[0] ?? null;
}

export function listAnnotationsAt(
  flow: Pick<FlowContent, 'annotations'>,
  actionIndex: number,
): Annotation[] {
  return flow.annotations.filter(
    annotation => annotation.actionIndex === actionIndex,
  );
}
