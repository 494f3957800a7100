import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import type {Note} from 'src/domain/library/types';
import {
  resolveEntries,
  type ResolvedEntry,
} from 'src/features/notes/resolveEntries';
import type {NoteContent} from 'src/features/notes/useNoteContent';
import type {PlaybackSpeed} from 'src/features/playback/types';
import {useTranslation} from 'src/i18n';
import {useAppNavigation} from 'src/navigation/routes';
import {useServices} from 'src/services/ServicesContext';

export interface PresenterViewModel {
  readonly note: Note;
  readonly entries: readonly ResolvedEntry[];
  /** Null after the last entry. */
  readonly currentEntry: ResolvedEntry | null;
  readonly speed: PlaybackSpeed;
  /** While true, the current entry repeats instead of advancing. */
  readonly isLooping: boolean;
  /** An `index` equal to the entry count shows the end state. */
  showEntry(index: number): void;
  setSpeed(speed: PlaybackSpeed): void;
  setIsLooping(isLooping: boolean): void;
  goBack(): void;
}

export function usePresenterViewModel(
  content: NoteContent,
  initialEntryIndex: number,
): PresenterViewModel {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const {device} = useServices();
  const entries = useMemo(() => resolveEntries(t, content), [t, content]);
  const [entryIndex, setEntryIndex] = useState(initialEntryIndex);
  const [speed, setSpeed] = useState<PlaybackSpeed>(1);
  const [isLooping, setIsLooping] = useState(false);

  useFocusEffect(
    useCallback(() => {
      device.setKeepAwake(true);
      return () => device.setKeepAwake(false);
    }, [device]),
  );

  return {
    note: content.note,
    entries,
    currentEntry: entries[entryIndex] ?? null,
    speed,
    isLooping,
    showEntry: setEntryIndex,
    setSpeed,
    setIsLooping,
    goBack: navigation.goBack,
  };
}
