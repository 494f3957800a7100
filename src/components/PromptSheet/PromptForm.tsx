import {useRef, useState, type ReactElement} from 'react';
import {FormButtons} from 'src/components/FormButtons';
import {TextField} from 'src/components/TextField';
import {
  validateLength,
  validateRequiredText,
} from 'src/components/TextField/validateText';
import {useTranslation} from 'src/i18n';

export interface PromptFormProps {
  readonly label: string;
  readonly initialText?: string;
  readonly maxLength: number;
  /** Returns a further error for the trimmed text, such as a duplicate name, or null. */
  readonly validate?: (text: string) => string | null;
  /** Receives the trimmed text. If it rejects, the form stays open with an error. */
  readonly onSubmit: (text: string) => unknown;
  readonly onClose: () => void;
}

export function PromptForm({
  label,
  initialText = '',
  maxLength,
  validate,
  onSubmit,
  onClose,
}: PromptFormProps): ReactElement {
  const t = useTranslation();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const isSubmittedRef = useRef(false);
  const isDirty = text !== initialText;

  function changeText(nextText: string): void {
    setText(nextText);
    setError(validateLength(t, nextText, maxLength));
  }

  async function submitText(): Promise<void> {
    const validationError =
      validateRequiredText(t, text, maxLength) ??
      validate?.(text.trim()) ??
      null;
    setError(validationError);
    if (validationError !== null || isSubmittedRef.current) {
      return;
    }
    isSubmittedRef.current = true;
    try {
      await onSubmit(text.trim());
      onClose();
    } catch {
      isSubmittedRef.current = false;
      setError(t('common.saveFailed'));
    }
  }

  return (
    <>
      <TextField
        label={label}
        value={text}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <FormButtons isDirty={isDirty} onClose={onClose} onSubmit={submitText} />
    </>
  );
}
