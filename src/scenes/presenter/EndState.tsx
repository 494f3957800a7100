import type {ReactElement} from 'react';
import {Button} from 'src/components/Button';
import {EmptyState} from 'src/components/EmptyState';
import {getTotalMinutes} from 'src/domain/note/timing';
import {useTranslation} from 'src/i18n';
import type {PresenterViewModel} from './usePresenterViewModel';

interface Props {
  readonly viewModel: PresenterViewModel;
}

export function EndState({viewModel}: Props): ReactElement {
  const t = useTranslation();
  const {note, entries, showEntry, goBack} = viewModel;
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="clipboard-text-play-outline"
        title={t('notes.presenter.empty.title')}
        message={t('notes.presenter.empty.message')}>
        <Button label={t('common.back')} onPress={goBack} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="flag-checkered"
      title={t('notes.presenter.end.title')}
      message={`${note.title} · ${t('notes.minutes', {minutes: getTotalMinutes(note)})}`}>
      <Button label={t('common.done')} onPress={goBack} />
      <Button
        variant="secondary"
        icon="replay"
        label={t('notes.presenter.end.playAgain')}
        onPress={() => showEntry(0)}
      />
      <Button
        variant="plain"
        icon="skip-previous"
        label={t('notes.entry.previous')}
        onPress={() => showEntry(entries.length - 1)}
      />
    </EmptyState>
  );
}
