import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {countPieces, getActingPlayers} from 'src/domain/flow/pieces';
import type {Flow} from 'src/domain/flow/types';
import {useTranslation} from 'src/i18n';
import type {Translate} from 'src/i18n/types';
import {styles} from './styles';

interface Props {
  readonly flow: Flow;
}

interface Fact {
  readonly icon: IconName;
  readonly label: string;
}

/** A drill is described by its balls, and a play by its restart or the defence that it faces. */
function getSetupFact(t: Translate, flow: Flow): Fact {
  if (flow.kind === 'practice') {
    const count = countPieces(flow.pieces, 'ball');
    return {icon: 'soccer', label: t('samples.ballCount', {count})};
  }
  return flow.setPlay === 'none'
    ? {
        icon: 'shield-outline',
        label: t(`samples.approaches.${flow.defenceSettings.approach}`),
      }
    : {icon: 'flag-outline', label: t(`flow.setPlays.${flow.setPlay}`)};
}

export function SampleFacts({flow}: Props): ReactElement {
  const t = useTranslation();
  const count = getActingPlayers(flow).length;
  const facts: Fact[] = [
    {icon: 'account-group', label: t('samples.playerCount', {count})},
    getSetupFact(t, flow),
  ];
  return (
    <View style={styles.facts}>
      {facts.map(({icon, label}) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={16} color="gold" />
          <Text variant="labelSmall" color="gold" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
