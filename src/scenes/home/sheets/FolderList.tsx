import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from 'src/components/Button';
import {ListRow, type ListRowProps} from 'src/components/ListRow';
import type {Folder} from 'src/domain/library/types';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly folders: readonly Folder[];
  readonly selectedId: string | null;
  /** The first row, which selects null. */
  readonly nullOption: Pick<ListRowProps, 'title' | 'icon'>;
  readonly onSelect: (folder: Folder | null) => void;
  readonly onCreate: () => void;
  readonly renderButtons?: (folder: Folder) => ReactNode;
}

export function FolderList({
  folders,
  selectedId,
  nullOption,
  onSelect,
  onCreate,
  renderButtons,
}: Props): ReactElement {
  const t = useTranslation();
  return (
    <>
      <View role="radiogroup" aria-label={t('home.folders.title')}>
        <ListRow
          {...nullOption}
          isChecked={selectedId === null}
          onPress={() => onSelect(null)}
        />
        {folders.map(folder => (
          <View key={folder.id} style={styles.folderRow}>
            <View style={styles.fill}>
              <ListRow
                icon="folder-outline"
                title={folder.name}
                isChecked={folder.id === selectedId}
                onPress={() => onSelect(folder)}
              />
            </View>
            {renderButtons?.(folder)}
          </View>
        ))}
      </View>
      <Button
        variant="secondary"
        icon="folder-plus-outline"
        label={t('home.folders.create')}
        onPress={onCreate}
      />
    </>
  );
}
