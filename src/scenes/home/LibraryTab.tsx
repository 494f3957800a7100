import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Dialog} from 'src/components/Dialog';
import {ErrorState} from 'src/components/ErrorState';
import {LoadingState} from 'src/components/LoadingState';
import type {LibraryItemKind} from 'src/domain/library/types';
import {UpgradeSheet} from 'src/features/purchases/UpgradeSheet';
import {CreateButton} from './create-button';
import {EmptyLibrary} from './empty-states/EmptyLibrary';
import {NoResults} from './empty-states/NoResults';
import {FilterBar} from './filter-bar';
import {ItemGrid} from './item-grid';
import {FolderSheets} from './sheets/FolderSheets';
import {ItemSheets} from './sheets/ItemSheets';
import {styles} from './styles';
import {useHomeViewModel} from './useHomeViewModel';

/** The filters, the list and the sheets of one tab. */
export function LibraryTab({
  kind,
}: {
  readonly kind: LibraryItemKind;
}): ReactElement {
  const model = useHomeViewModel(kind);
  const {status, filters, list, sheets, deletion} = model;
  return (
    <>
      {status !== 'loading' && status !== 'empty' && (
        <FilterBar
          kind={kind}
          filters={filters}
          onFolderPress={() => sheets.openSheet({type: 'folders'})}
        />
      )}
      <View style={styles.content}>
        {status === 'loading' && <LoadingState />}
        {status === 'error' && <ErrorState onRetry={model.retry} />}
        {status === 'empty' && (
          <EmptyLibrary
            kind={kind}
            createLabel={model.createLabel}
            onCreate={model.createItem}
            onBrowseSamples={model.openSamples}
          />
        )}
        {status === 'noResults' && (
          <NoResults
            kind={kind}
            query={list.loadedQuery}
            onShowAll={filters.clearFilters}
          />
        )}
        {status === 'ready' && (
          <ItemGrid
            list={list}
            onOpen={model.openItem}
            onOpenMenu={sheets.openMenu}
            onDelete={deletion.requestItemDeletion}
          />
        )}
        {(status === 'ready' || status === 'noResults') && (
          <CreateButton label={model.createLabel} onPress={model.createItem} />
        )}
      </View>
      <ItemSheets
        sheets={sheets}
        filters={filters}
        onDelete={deletion.requestItemDeletion}
      />
      <FolderSheets
        sheets={sheets}
        filters={filters}
        onDelete={deletion.requestFolderDeletion}
      />
      <UpgradeSheet {...model.upgradeSheet} />
      {deletion.dialog && <Dialog {...deletion.dialog} />}
    </>
  );
}
