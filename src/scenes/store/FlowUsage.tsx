import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'src/components/Text';
import {MAX_FREE_FLOW_COUNT} from 'src/domain/limits';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

interface Props {
  readonly ownFlowCount: number | null;
}

/** One segment for each free slot. Its space is reserved while the count is unknown. */
export function FlowUsage({ownFlowCount}: Props): ReactElement {
  const t = useTranslation();
  return (
    <View style={styles.usage}>
      {ownFlowCount !== null && (
        <>
          <View style={styles.slots}>
            {Array.from({length: MAX_FREE_FLOW_COUNT}, (_, index) => (
              <View
                key={index}
                style={[styles.slot, index < ownFlowCount && styles.usedSlot]}
              />
            ))}
          </View>
          <Text variant="labelSmall" color="gold" isCentered>
            {t('purchases.store.usage', {
              used: ownFlowCount,
              max: MAX_FREE_FLOW_COUNT,
            })}
          </Text>
        </>
      )}
    </View>
  );
}
