import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'src/components/Button';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly closeLabel: string;
  readonly submitLabel: string;
  readonly hasSaveError: boolean;
  readonly onClose: () => void;
  readonly onSubmit: () => void;
}

export function FormButtons({
  closeLabel,
  submitLabel,
  hasSaveError,
  onClose,
  onSubmit,
}: Props): ReactElement {
  const t = useTranslation();
  return (
    <View style={styles.formFooter}>
      {hasSaveError && (
        <Text role="alert" variant="caption" color="error">
          {t('common.saveFailed')}
        </Text>
      )}
      <View style={styles.buttonRow}>
        <Button
          variant="secondary"
          label={closeLabel}
          onPress={onClose}
          style={styles.fill}
        />
        <Button label={submitLabel} onPress={onSubmit} style={styles.fill} />
      </View>
    </View>
  );
}
