import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from 'src/components/Chip';
import {ListRow} from 'src/components/ListRow';
import {SectionTitle} from 'src/components/SectionTitle';
import {SegmentedControl} from 'src/components/SegmentedControl';
import {SliderField} from 'src/components/SliderField';
import {PASS_STYLES, WIN_MODES} from 'src/domain/flow/types';
import {MAX_WAIT_MS} from 'src/domain/limits';
import {useLocalization, useTranslation} from 'src/i18n';
import {formatPieceLabel, formatPieceName} from 'src/i18n/flowLabels';
import {formatSeconds} from 'src/i18n/formatters';
import {styles} from './styles';
import type {ActionInspectorViewModel} from './useActionInspectorViewModel';

const WAIT_STEP_MS = 100;

export function PassFields({
  action,
  receivers,
  setOptions,
  setReceiver,
}: ActionInspectorViewModel): ReactElement {
  const t = useTranslation();
  return (
    <>
      <SectionTitle title={t('board.action.receiver')} />
      <View style={styles.receivers}>
        {receivers.map(player => (
          <Chip
            key={player.id}
            label={formatPieceName(t, player)}
            accessibilityLabel={formatPieceLabel(t, player)}
            isSelected={player.id === action.targetId}
            onPress={() => setReceiver(player.id)}
          />
        ))}
      </View>
      <SectionTitle title={t('board.action.passStyle')} />
      <SegmentedControl
        label={t('board.action.passStyle')}
        values={PASS_STYLES}
        selectedValue={action.passStyle}
        getLabel={style => t(`board.action.passStyles.${style}`)}
        onChange={passStyle => setOptions({passStyle})}
      />
    </>
  );
}

export function WinBallFields({
  action,
  setOptions,
}: ActionInspectorViewModel): ReactElement {
  const t = useTranslation();
  const isPairOnly = action.swapScope === 'pair';
  return (
    <>
      <SectionTitle title={t('board.action.winMode')} />
      <SegmentedControl
        label={t('board.action.winMode')}
        values={WIN_MODES}
        selectedValue={action.winMode ?? 'colour'}
        getLabel={mode => t(`board.action.winModes.${mode}`)}
        onChange={winMode => setOptions({winMode})}
      />
      <ListRow
        title={t('board.action.pairOnly')}
        subtitle={t('board.action.pairOnlyHint')}
        isOn={isPairOnly}
        onPress={() => setOptions({swapScope: isPairOnly ? 'team' : 'pair'})}
      />
    </>
  );
}

export function WaitFields({
  action,
  setOptions,
}: ActionInspectorViewModel): ReactElement {
  const localization = useLocalization();
  const t = localization.translate;
  const isAuto = action.waitMode === 'auto';
  return (
    <>
      <ListRow
        title={t('board.action.autoWaitTitle')}
        subtitle={t('board.action.autoWaitHint')}
        isOn={isAuto}
        onPress={() => setOptions({waitMode: isAuto ? 'manual' : 'auto'})}
      />
      <SliderField
        label={t('board.action.wait')}
        value={action.waitMs}
        range={{min: 0, max: MAX_WAIT_MS}}
        step={WAIT_STEP_MS}
        formatValue={waitMs => formatSeconds(localization, waitMs)}
        onCommit={waitMs => setOptions({waitMs, waitMode: 'manual'})}
      />
    </>
  );
}
