import type {ReactElement} from 'react';
import {Button} from 'src/components/Button';
import {EmptyState} from 'src/components/EmptyState';
import {hasTextOrTagFilter, type LibraryQuery} from 'src/domain/library/query';
import type {LibraryItemKind} from 'src/domain/library/types';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly kind: LibraryItemKind;
  readonly query: LibraryQuery;
  readonly onShowAll: () => void;
}

export function NoResults({kind, query, onShowAll}: Props): ReactElement {
  const t = useTranslation();
  const button = (
    <Button
      variant="secondary"
      label={t(`home.showAll.${kind}`)}
      onPress={onShowAll}
      style={styles.showAllButton}
    />
  );
  return hasTextOrTagFilter(query) ? (
    <EmptyState
      icon="magnify"
      title={t('home.noResults.title')}
      message={t('home.noResults.message')}>
      {button}
    </EmptyState>
  ) : (
    <EmptyState
      icon="folder-open-outline"
      title={t('home.emptyFolder.title')}
      message={t(`home.emptyFolder.${kind}`)}>
      {button}
    </EmptyState>
  );
}
