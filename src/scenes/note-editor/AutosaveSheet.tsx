import {usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Dialog} from 'src/components/Dialog';
import {Sheet} from 'src/components/Sheet';
import {useTranslation} from 'src/i18n';

export interface AutosaveFormProps {
  readonly onValidityChange: (isValid: boolean) => void;
  readonly onDone: () => void;
}

interface Props {
  readonly isOpen: boolean;
  readonly title?: string;
  readonly onClose: () => void;
  readonly children: (formProps: AutosaveFormProps) => ReactNode;
}

/** A sheet whose form saves on each keystroke. Closing it needs confirmation only while a field is invalid. */
export function AutosaveSheet({
  isOpen,
  title,
  onClose,
  children,
}: Props): ReactElement {
  const t = useTranslation();
  const [isValid, setIsValid] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = isValid ? onClose : () => setIsConfirming(true);

  // The iOS back swipe would otherwise remove the scene together with the sheet.
  usePreventRemove(isOpen && !isValid, requestClose);

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      isDismissible={isValid}
      onClose={requestClose}>
      {children({onValidityChange: setIsValid, onDone: requestClose})}
      {isConfirming && (
        <Dialog
          title={t('notes.invalidForm.title')}
          message={t('notes.invalidForm.message')}
          confirmLabel={t('notes.invalidForm.confirm')}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
