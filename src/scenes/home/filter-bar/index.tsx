import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import {Chip} from 'src/components/Chip';
import {IconButton} from 'src/components/IconButton';
import {TextField} from 'src/components/TextField';
import type {LibraryItemKind} from 'src/domain/library/types';
import {useTranslation} from 'src/i18n';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {styles} from './styles';
import type {LibraryFilters} from './useLibraryFilters';

/** Each search term is one SQL condition, so pasted text needs a bound. */
const MAX_SEARCH_LENGTH = 200;

interface Props {
  readonly kind: LibraryItemKind;
  readonly filters: LibraryFilters;
  readonly onFolderPress: () => void;
}

export function FilterBar({kind, filters, onFolderPress}: Props): ReactElement {
  const t = useTranslation();
  const isWide = useWindowLayout().columnCount > 1;
  const {query} = filters;
  const folder = filters.folders.find(({id}) => id === query.folderId);
  const folderName = folder?.name ?? t('home.folders.all');
  return (
    <View style={isWide ? styles.row : styles.column}>
      <TextField
        label={t(`home.search.${kind}`)}
        placeholder={t(`home.search.${kind}`)}
        isLabelHidden
        icon="magnify"
        value={query.searchText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={filters.setSearchText}
        trailing={
          query.searchText !== '' && (
            <IconButton
              icon="close"
              label={t('home.search.clear')}
              onPress={() => filters.setSearchText('')}
            />
          )
        }
        style={isWide && styles.inlineSearch}
      />
      <FlatList
        horizontal
        data={filters.knownTags}
        keyExtractor={tag => tag}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        style={isWide ? styles.inlineChips : styles.fullWidthChips}
        contentContainerStyle={!isWide && styles.fullWidthChipsContent}
        ListHeaderComponent={
          <Chip
            label={folderName}
            accessibilityLabel={t('home.folders.picker', {name: folderName})}
            icon="folder-outline"
            trailingIcon="chevron-down"
            isSelected={folder !== undefined}
            onPress={onFolderPress}
            style={styles.chip}
          />
        }
        renderItem={({item: tag}) => (
          <Chip
            label={tag}
            isSelected={query.tags.includes(tag)}
            onPress={() => filters.toggleTag(tag)}
            style={styles.chip}
          />
        )}
      />
    </View>
  );
}
