import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'src/components/Button';
import {Text} from 'src/components/Text';
import {MAX_ENTRY_COUNT} from 'src/domain/limits';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly isAtLimit: boolean;
  readonly onAddFlow: () => void;
  readonly onAddActivity: () => void;
}

export function AddButtons({
  isAtLimit,
  onAddFlow,
  onAddActivity,
}: Props): ReactElement {
  const t = useTranslation();
  return (
    <>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="plus"
          label={t('notes.addFlow')}
          isDisabled={isAtLimit}
          onPress={onAddFlow}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="whistle-outline"
          label={t('notes.addActivity')}
          isDisabled={isAtLimit}
          onPress={onAddActivity}
          style={styles.button}
        />
      </View>
      {isAtLimit && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('notes.entryLimit', {max: MAX_ENTRY_COUNT})}
        </Text>
      )}
    </>
  );
}
