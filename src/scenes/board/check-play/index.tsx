import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'src/components/Card';
import {Icon} from 'src/components/Icon';
import {ListRow} from 'src/components/ListRow';
import {Sheet} from 'src/components/Sheet';
import {Text} from 'src/components/Text';
import {PASS_VERDICTS} from 'src/domain/check-play/checkPlay';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';
import {useCheckPlayViewModel} from './useCheckPlayViewModel';
import {VerdictIcon} from './VerdictGlyph';

interface Props {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

function CheckResults({onClose}: Pick<Props, 'onClose'>): ReactElement {
  const t = useTranslation();
  const {
    rows,
    columns,
    shownApproach,
    areMarksShown,
    toggleMarks,
    replayApproach,
  } = useCheckPlayViewModel(onClose);
  if (rows.length === 0) {
    return <Text color="textSecondary">{t('defence.check.noPasses')}</Text>;
  }
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t('defence.check.note')}
      </Text>
      <View style={styles.table}>
        <View style={styles.labels}>
          {rows.map(({actionIndex, playersLabel}) => (
            <View key={actionIndex} style={styles.label}>
              <Text variant="label" color="textSecondary">
                {actionIndex + 1}
              </Text>
              <Text variant="micro">{playersLabel}</Text>
            </View>
          ))}
        </View>
        {columns.map(({approach, passes}) => {
          const approachLabel = t(`defence.approaches.${approach}`);
          const results = passes.map(({actionIndex, verdict}) =>
            t('defence.check.result', {
              number: actionIndex + 1,
              verdict: t(`defence.check.verdicts.${verdict}`),
            }),
          );
          return (
            <Card
              key={approach}
              aria-label={[
                t('defence.check.replay', {approach: approachLabel}),
                ...results,
              ].join('. ')}
              isSelected={approach === shownApproach}
              onPress={() => replayApproach(approach)}
              style={styles.column}>
              <View style={styles.columnHeader}>
                <Icon name="play-circle-outline" color="gold" />
                <Text variant="micro" isCentered>
                  {approachLabel}
                </Text>
              </View>
              {passes.map(({actionIndex, verdict}) => (
                <View key={actionIndex} style={styles.cell}>
                  <VerdictIcon verdict={verdict} />
                </View>
              ))}
            </Card>
          );
        })}
      </View>
      <View style={styles.legend}>
        {PASS_VERDICTS.map(verdict => (
          <View key={verdict} style={styles.label}>
            <VerdictIcon verdict={verdict} />
            <Text variant="labelSmall">
              {t(`defence.check.verdicts.${verdict}`)}
            </Text>
          </View>
        ))}
      </View>
      <ListRow
        title={t('defence.check.show')}
        isOn={areMarksShown}
        onPress={toggleMarks}
      />
    </>
  );
}

export function CheckPlaySheet({isOpen, onClose}: Props): ReactElement {
  const t = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('defence.check.title')}>
      <CheckResults onClose={onClose} />
    </Sheet>
  );
}
