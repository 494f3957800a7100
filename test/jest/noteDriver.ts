import {fireEvent, screen} from '@testing-library/react-native';
import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import {NoteEditorScene} from 'src/scenes/note-editor';
import type {FakeServices} from 'test/fakes/createFakeServices';
import {buildPracticeFlows, buildPracticeNote} from 'test/noteBuilders';
import {advanceTime, renderScene} from './renderScene';

interface NoteEditorOptions {
  readonly flows?: readonly Flow[];
  readonly services?: FakeServices;
}

export async function renderNoteEditor(
  note: Note = buildPracticeNote(),
  {flows = buildPracticeFlows(), services}: NoteEditorOptions = {},
) {
  const scene = await renderScene('NoteEditor', NoteEditorScene, {
    params: {noteId: note.id},
    services,
    library: {flows, notes: [note]},
  });

  async function readStoredNote(): Promise<Note> {
    const {items} = await scene.services.repositories.notes.findByIds([
      note.id,
    ]);
    return items[0];
  }

  return {...scene, readStoredNote};
}

/** Replaces a field's text and lets autosave run. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(300);
}

export function listFlowIds(note: Note): (string | null)[] {
  return note.entries.map(entry => entry.flowId);
}
