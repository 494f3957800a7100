import type {ReactElement} from 'react';
import {Notice} from 'src/components/Notice';
import {SectionTitle} from 'src/components/SectionTitle';
import {SegmentedControl} from 'src/components/SegmentedControl';
import {ThumbnailGrid} from 'src/components/ThumbnailGrid';
import {DEFENCE_MODES, SET_PLAYS} from 'src/domain/flow/types';
import {COURT_SIDES} from 'src/domain/presets/setPlays';
import {useTranslation} from 'src/i18n';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import type {TacticsOptions} from './useTacticsOptions';

const MIN_WIDTH_FOR_FOUR_COLUMNS = 370;

export function TacticsForm({
  choices,
  thumbnails,
  hasFormationError,
  retryFormations,
  changeChoices,
}: TacticsOptions): ReactElement {
  const t = useTranslation();
  const {width} = useWindowLayout();
  const isSetPlay = choices.setPlay !== 'none';
  return (
    <>
      <SectionTitle title={t('newFlow.setPlay')} />
      <SegmentedControl
        label={t('newFlow.setPlay')}
        values={SET_PLAYS}
        selectedValue={choices.setPlay}
        getLabel={value => t(`flow.setPlays.${value}`)}
        onChange={setPlay => changeChoices({setPlay})}
      />
      {isSetPlay && (
        <SegmentedControl
          label={t('newFlow.side')}
          values={COURT_SIDES}
          selectedValue={choices.side}
          getLabel={value => t(`newFlow.sides.${value}`)}
          onChange={side => changeChoices({side})}
        />
      )}
      <SectionTitle
        title={t(isSetPlay ? 'defence.shape' : 'newFlow.formation')}
      />
      <ThumbnailGrid
        options={thumbnails}
        minColumnCount={isSetPlay || width < MIN_WIDTH_FOR_FOUR_COLUMNS ? 3 : 4}
      />
      {hasFormationError && (
        <Notice
          message={t('newFlow.formationsFailed')}
          actionLabel={t('common.retry')}
          onAction={retryFormations}
        />
      )}
      <SectionTitle title={t('newFlow.defence')} />
      <SegmentedControl
        label={t('newFlow.defence')}
        values={DEFENCE_MODES}
        selectedValue={choices.defenceMode}
        getLabel={value => t(`flow.defenceModes.${value}`)}
        onChange={defenceMode => changeChoices({defenceMode})}
      />
    </>
  );
}
