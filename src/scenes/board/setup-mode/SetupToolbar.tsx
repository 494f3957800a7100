import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from 'src/components/IconButton';
import {Text} from 'src/components/Text';
import {mirrorFlow} from 'src/domain/editor/mirrorFlow';
import {useTranslation} from 'src/i18n';
import {useAppNavigation} from 'src/navigation/routes';
import {useBoard} from 'src/scenes/board/BoardContext';
import {Palette} from 'src/scenes/board/palette';
import {styles} from './styles';

export function SetupToolbar(): ReactElement {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const {flow, applyEdit} = useBoard();
  if (flow.kind === 'practice') {
    return <Palette />;
  }
  return (
    <View style={styles.toolbar}>
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t('board.setup.hint')}
      </Text>
      <IconButton
        variant="control"
        icon="flip-horizontal"
        label={t('board.menu.mirror')}
        onPress={() => applyEdit(mirrorFlow)}
      />
      <IconButton
        variant="control"
        icon="content-save-outline"
        label={t('board.setup.saveFormation')}
        onPress={() => navigation.navigate('Formations', {flowId: flow.id})}
      />
    </View>
  );
}
