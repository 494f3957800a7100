import type {ReactElement} from 'react';
import {ShareSheet} from 'src/features/export/ShareSheet';
import {useTranslation} from 'src/i18n';
import {ActivityMenu} from './ActivityMenu';
import {AutosaveSheet} from './AutosaveSheet';
import {DetailsForm} from './DetailsForm';
import {EntryForm} from './entry-form';
import {FlowPicker} from './flow-picker';
import type {NoteEditorViewModel} from './useNoteEditorViewModel';

interface Props {
  readonly viewModel: NoteEditorViewModel;
}

export function NoteOverlays({viewModel}: Props): ReactElement {
  const t = useTranslation();
  const {note, entries, overlay, closeOverlay} = viewModel;
  const openEntry =
    overlay?.type === 'entry'
      ? entries.find(({id}) => id === overlay.entryId)
      : undefined;
  return (
    <>
      <AutosaveSheet
        isOpen={overlay?.type === 'details'}
        title={t('notes.details.title')}
        onClose={closeOverlay}>
        {formProps => (
          <DetailsForm
            note={note}
            onChange={viewModel.updateDetails}
            {...formProps}
          />
        )}
      </AutosaveSheet>
      <AutosaveSheet isOpen={openEntry !== undefined} onClose={closeOverlay}>
        {formProps =>
          openEntry && (
            <EntryForm
              key={openEntry.id}
              entry={openEntry}
              viewModel={viewModel}
              {...formProps}
            />
          )
        }
      </AutosaveSheet>
      <ActivityMenu
        isOpen={overlay?.type === 'activities'}
        onClose={closeOverlay}
        onSelect={entry => viewModel.appendEntries([entry])}
        onSelectOther={viewModel.appendBlankEntry}
      />
      <FlowPicker
        isOpen={overlay?.type === 'flowPicker'}
        note={note}
        onAdd={viewModel.appendFlows}
        onCreateFlow={viewModel.openNewFlow}
        onClose={closeOverlay}
      />
      <ShareSheet
        subject={overlay?.type === 'share' ? {type: 'note', note} : null}
        onClose={closeOverlay}
      />
    </>
  );
}
