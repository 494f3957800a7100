import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {IconButton} from 'src/components/IconButton';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {ActionCard} from './ActionCard';
import {styles} from './styles';
import {useActionListViewModel} from './useActionListViewModel';
import {useScrollToSelection} from './useScrollToSelection';

interface Props {
  /** Opens the selected action's sheet. It must be stable, so that unchanged cards do not render again. */
  readonly onEdit: () => void;
}

export function ActionList({onEdit}: Props): ReactElement {
  const t = useTranslation();
  const {isLandscape} = useWindowLayout();
  const {rows, selectedIndex, selectAction} = useActionListViewModel();
  const {scrollViewRef, handleViewportLayout, measureCard} =
    useScrollToSelection(rows, selectedIndex, isLandscape);
  if (rows.length === 0) {
    return (
      <View style={[styles.empty, isLandscape && styles.fill]}>
        <Text variant="caption" color="textSecondary">
          {t('board.list.empty')}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.container, isLandscape && styles.fill]}>
      <ScrollView
        ref={scrollViewRef}
        testID="action-list"
        horizontal={!isLandscape}
        showsHorizontalScrollIndicator={false}
        onLayout={handleViewportLayout}
        contentContainerStyle={styles.cards}
        style={styles.fill}>
        {rows.map(row => (
          <ActionCard
            key={row.id}
            {...row}
            isSelected={row.actionIndex === selectedIndex}
            onSelect={selectAction}
            onEdit={onEdit}
            onMeasure={measureCard}
          />
        ))}
      </ScrollView>
      <View style={!isLandscape && styles.container}>
        <IconButton
          icon={isLandscape ? 'chevron-up' : 'chevron-left'}
          label={t('board.list.previous')}
          isDisabled={selectedIndex <= 0}
          onPress={() => selectAction(selectedIndex - 1)}
        />
        <IconButton
          icon={isLandscape ? 'chevron-down' : 'chevron-right'}
          label={t('board.list.next')}
          isDisabled={selectedIndex >= rows.length - 1}
          onPress={() => selectAction(selectedIndex + 1)}
        />
      </View>
    </View>
  );
}
