import type {ReactElement} from 'react';
import {View} from 'react-native';
import {OptionCard} from 'src/components/OptionCard';
import {SectionTitle} from 'src/components/SectionTitle';
import {SegmentedControl} from 'src/components/SegmentedControl';
import {SliderField} from 'src/components/SliderField';
import {APPROACHES, SET_PIECE_SHAPES} from 'src/domain/flow/types';
import {DEFENCE_SETTING_RANGES} from 'src/domain/limits';
import {DEFAULT_SET_PIECE_SHAPE} from 'src/domain/presets/setPlays';
import {useLocalization, type Localization} from 'src/i18n';
import {formatDecimal, formatSeconds} from 'src/i18n/formatters';
import {ApproachDiagram} from './ApproachDiagram';
import {styles} from './styles';
import type {DefenceSheetViewModel} from './useDefenceSheetViewModel';

const SLIDER_STEPS = {
  cover: 5,
  gkDepth: 5,
  speed: 0.1,
  reactionS: 0.1,
} as const;
type SliderName = keyof typeof SLIDER_STEPS;

function formatSliderValue(
  localization: Localization,
  name: SliderName,
  value: number,
): string {
  if (name === 'speed') {
    return `${formatDecimal(localization, value)}×`;
  }
  return name === 'reactionS'
    ? formatSeconds(localization, value * 1000)
    : String(value);
}

export function AutoDefenceFields({
  flow,
  changeSettings,
}: DefenceSheetViewModel): ReactElement {
  const localization = useLocalization();
  const t = localization.translate;
  const settings = flow.defenceSettings;
  return (
    <>
      {flow.setPlay !== 'none' && (
        <>
          <SectionTitle title={t('defence.shape')} />
          <SegmentedControl
            label={t('defence.shape')}
            values={SET_PIECE_SHAPES}
            selectedValue={settings.setPieceShape ?? DEFAULT_SET_PIECE_SHAPE}
            getLabel={shape => t(`defence.shapes.${shape}`)}
            onChange={setPieceShape => changeSettings({setPieceShape})}
          />
          <SectionTitle title={t('defence.approach')} />
        </>
      )}
      <View
        role="radiogroup"
        aria-label={t('defence.approach')}
        style={styles.approaches}>
        {APPROACHES.map(approach => (
          <OptionCard
            key={approach}
            label={t(`defence.approaches.${approach}`)}
            isSelected={approach === settings.approach}
            onPress={() => changeSettings({approach})}
            style={styles.approach}>
            <ApproachDiagram approach={approach} />
          </OptionCard>
        ))}
      </View>
      <View style={styles.sliders}>
        {(Object.keys(SLIDER_STEPS) as SliderName[]).map(name => (
          <SliderField
            key={name}
            label={t(`defence.sliders.${name}`)}
            value={settings[name]}
            range={DEFENCE_SETTING_RANGES[name]}
            step={SLIDER_STEPS[name]}
            formatValue={value => formatSliderValue(localization, name, value)}
            onCommit={value => changeSettings({[name]: value})}
          />
        ))}
      </View>
    </>
  );
}
