export const LIBRARY_ITEM_KINDS = ['flow', 'note'] as const;
export type LibraryItemKind = (typeof LIBRARY_ITEM_KINDS)[number];

/** The fields that flows and notes share. */
export interface LibraryItem {
  readonly id: string;
  readonly title: string;
  readonly folderId: string | null;
  readonly tags: readonly string[];
  readonly pinned: boolean;
  readonly received: boolean;
  /** Milliseconds since the Unix epoch. */
  readonly updatedAt: number;
}

export interface NoteEntry {
  /** Unique within the note. */
  readonly id: string;
  /** Null for an entry with no diagram, such as a water break. */
  readonly flowId: string | null;
  /** Empty when the entry shows its flow's title. */
  readonly title: string;
  readonly minutes: number;
  readonly description: string;
}

export interface Note extends LibraryItem {
  readonly description: string;
  readonly entries: readonly NoteEntry[];
}

export interface Folder {
  readonly id: string;
  readonly name: string;
  readonly kind: LibraryItemKind;
}

export interface Member {
  readonly id: string;
  readonly name: string;
  readonly number: number;
}

export interface Team {
  readonly id: string;
  readonly name: string;
  readonly members: readonly Member[];
  readonly updatedAt: number;
}
