import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {styles} from './styles';

const MODE_ICONS = {
  setup: 'cursor-move',
  actions: 'gesture-tap',
  annotate: 'draw',
  defence: 'shield-half-full',
} as const;
const DRILL_MODES = ['setup', 'actions', 'annotate'] as const;
const TACTICS_MODES = [...DRILL_MODES, 'defence'] as const;

export function ModeTabs(): ReactElement {
  const t = useTranslation();
  const {flow, tools, setMode} = useBoard();
  return (
    <View role="tablist" style={styles.tabs}>
      {(flow.kind === 'tactics' ? TACTICS_MODES : DRILL_MODES).map(mode => {
        const isSelected = mode === tools.mode;
        const color = isSelected ? 'gold' : 'textSecondary';
        return (
          <Touchable
            key={mode}
            role="tab"
            aria-selected={isSelected}
            onPress={() => setMode(mode)}
            style={styles.tab}>
            <View
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            />
            <Icon name={MODE_ICONS[mode]} color={color} />
            <Text variant="micro" color={color} numberOfLines={1}>
              {t(`board.modes.${mode}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
