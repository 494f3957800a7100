import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'src/components/Button';
import {Card} from 'src/components/Card';
import {Text} from 'src/components/Text';
import {TUTORIAL_STEPS, type TutorialStep} from 'src/domain/tutorial/tutorial';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly step: TutorialStep | 'done';
  readonly onFinish: () => void;
}

export function StepCard({step, onFinish}: Props): ReactElement {
  const t = useTranslation();
  const stepCount = TUTORIAL_STEPS.length;
  const stepNumber =
    step === 'done' ? stepCount : TUTORIAL_STEPS.indexOf(step) + 1;
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="progressbar"
        aria-label={t('tutorial.progress', {
          number: stepNumber,
          total: stepCount,
        })}
        style={styles.progress}>
        {TUTORIAL_STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              index < stepNumber && styles.reachedSegment,
            ]}
          />
        ))}
      </View>
      <View aria-live="polite">
        <Text variant="heading" role="heading">
          {t(`tutorial.steps.${step}.title`)}
        </Text>
        {step !== 'done' && (
          <Text color="textSecondary">
            {t(`tutorial.steps.${step}.message`)}
          </Text>
        )}
      </View>
      {step === 'done' && (
        <Button label={t('tutorial.finish')} onPress={onFinish} />
      )}
    </Card>
  );
}
