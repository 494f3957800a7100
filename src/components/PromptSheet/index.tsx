import type {ReactElement} from 'react';
import {Sheet} from 'src/components/Sheet';
import {PromptForm, type PromptFormProps} from './PromptForm';

interface Props extends PromptFormProps {
  readonly isOpen: boolean;
  readonly title: string;
}

/** Asks for one line of required text. */
export function PromptSheet({
  isOpen,
  title,
  ...formProps
}: Props): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={title}>
      <PromptForm {...formProps} />
    </Sheet>
  );
}
