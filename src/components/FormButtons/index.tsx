import {useContext, useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'src/components/Button';
import {SheetContext} from 'src/components/Sheet/SheetContext';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  /** While true, the enclosing sheet asks before anything but these buttons closes it. */
  readonly isDirty: boolean;
  readonly closeLabel?: string;
  readonly submitLabel?: string;
  readonly hasSaveError?: boolean;
  readonly onClose: () => void;
  readonly onSubmit: () => void;
}

export function FormButtons({
  isDirty,
  closeLabel,
  submitLabel,
  hasSaveError = false,
  onClose,
  onSubmit,
}: Props): ReactElement {
  const t = useTranslation();
  const setIsFormDirty = useContext(SheetContext)?.setIsFormDirty;
  useEffect(() => setIsFormDirty?.(isDirty), [isDirty, setIsFormDirty]);
  return (
    <View style={styles.footer}>
      {hasSaveError && (
        <Text role="alert" variant="caption" color="error">
          {t('common.saveFailed')}
        </Text>
      )}
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={closeLabel ?? t('common.cancel')}
          onPress={onClose}
          style={styles.button}
        />
        <Button
          label={submitLabel ?? t('common.save')}
          onPress={onSubmit}
          style={styles.button}
        />
      </View>
    </View>
  );
}
