import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'src/components/Button';
import type {IconName} from 'src/components/Icon';
import {useTranslation} from 'src/i18n';
import {StatusLine} from './StatusLine';
import {styles} from './styles';
import type {Submission} from './useSubmission';

interface Props {
  readonly submission: Submission;
  readonly icon: IconName;
  readonly label: string;
  readonly failureMessage: string;
}

/** After a failed write, it shows `failureMessage` and becomes the retry button. */
export function SubmitButton({
  submission,
  icon,
  label,
  failureMessage,
}: Props): ReactElement {
  const t = useTranslation();
  const {hasFailed} = submission;
  return (
    <>
      {hasFailed && (
        <View role="alert" style={styles.failure}>
          <StatusLine tone="warning" message={failureMessage} />
        </View>
      )}
      <Button
        icon={hasFailed ? 'refresh' : icon}
        label={hasFailed ? t('common.retry') : label}
        isLoading={submission.isBusy}
        onPress={submission.submitWrite}
      />
    </>
  );
}
