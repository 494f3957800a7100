import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import {Button} from 'src/components/Button';
import {Header} from 'src/components/Header';
import {IconButton} from 'src/components/IconButton';
import {Screen} from 'src/components/Screen';
import {SectionTitle} from 'src/components/SectionTitle';
import {getRemainingEntryCount} from 'src/domain/note/editNote';
import type {NoteContent} from 'src/features/notes/useNoteContent';
import {useTranslation} from 'src/i18n';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {AddButtons} from './add-buttons';
import {EntryList} from './entry-list';
import {NoteOverlays} from './NoteOverlays';
import {styles} from './styles';
import {SummaryCard} from './summary-card';
import {UndoBar} from './undo-bar';
import {useNoteEditorViewModel} from './useNoteEditorViewModel';

interface Props {
  readonly content: NoteContent;
}

export function NoteEditor({content}: Props): ReactElement {
  const t = useTranslation();
  const {isLandscape} = useWindowLayout();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const viewModel = useNoteEditorViewModel(content);
  const {note, entries, lastEdit, openOverlay} = viewModel;

  function revealAppendedEntries(): void {
    if (lastEdit?.type === 'append') {
      scrollRef.current?.scrollToEnd();
    }
  }

  const header = (
    <Header title={t('notes.title')} onBack={viewModel.goBack}>
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => openOverlay({type: 'share'})}
      />
    </Header>
  );
  const summary = (
    <SummaryCard note={note} onEdit={() => openOverlay({type: 'details'})} />
  );
  const playButton = (
    <Button
      icon="play"
      label={t('notes.play')}
      isDisabled={entries.length === 0}
      onPress={() => viewModel.openPresenter(0)}
    />
  );

  return (
    <Screen isNarrow={!isLandscape} style={isLandscape && styles.columns}>
      {isLandscape ? (
        <View style={styles.sidePanel}>
          {header}
          <ScrollView>{summary}</ScrollView>
          {playButton}
        </View>
      ) : (
        header
      )}
      <View style={styles.plan}>
        <Animated.ScrollView
          ref={scrollRef}
          contentContainerStyle={styles.planContent}
          onContentSizeChange={revealAppendedEntries}>
          {!isLandscape && summary}
          <SectionTitle title={t('notes.plan')} />
          <EntryList
            entries={entries}
            scrollRef={scrollRef}
            onOpen={entryId => openOverlay({type: 'entry', entryId})}
            onMove={viewModel.moveEntry}
            onRemove={viewModel.removeEntry}
          />
          <AddButtons
            isAtLimit={getRemainingEntryCount(note) === 0}
            onAddFlow={() => openOverlay({type: 'flowPicker'})}
            onAddActivity={() => openOverlay({type: 'activities'})}
          />
        </Animated.ScrollView>
        {lastEdit?.type === 'remove' && (
          <UndoBar
            message={t('notes.removed', {title: lastEdit.entryTitle})}
            onUndo={() => viewModel.restoreNote(lastEdit.previousNote)}
          />
        )}
      </View>
      {!isLandscape && playButton}
      <NoteOverlays viewModel={viewModel} />
    </Screen>
  );
}
