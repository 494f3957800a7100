import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly message: string;
  readonly onUndo: () => void;
}

export function UndoBar({message, onUndo}: Props): ReactElement {
  const t = useTranslation();
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <View style={styles.bar}>
      <Text variant="labelSmall" numberOfLines={2} style={styles.message}>
        {message}
      </Text>
      <Touchable onPress={onUndo} style={styles.button}>
        <Text variant="label" color="gold">
          {t('notes.undo')}
        </Text>
      </Touchable>
    </View>
  );
}
