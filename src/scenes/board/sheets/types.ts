export type BoardSheetName =
  'menu' | 'rename' | 'view' | 'action' | 'wait' | 'check' | 'share';

export interface SheetOpenerProps {
  /** Null closes the open sheet. */
  readonly onOpenSheet: (name: BoardSheetName | null) => void;
}
