import type {ReactElement} from 'react';
import {G, Rect} from 'react-native-svg';
import {buildSprites} from 'src/domain/drawing/sprites';
import {
  LEGEND_HEIGHT,
  PANEL_CAPTION_HEIGHT,
  PANEL_GAP,
  type StepSheetLayout,
} from 'src/domain/export/stepSheetLayout';
import type {Flow} from 'src/domain/flow/types';
import type {Simulation} from 'src/domain/simulation/simulateFlow';
import {formatActionCaption} from 'src/features/export/labels';
import {useTranslation} from 'src/i18n';
import {formatFlowSummary} from 'src/i18n/flowLabels';
import {colors, spacing} from 'src/theme';
import {ExportHeader} from './ExportHeader';
import {NumberedTitle} from './NumberedTitle';
import {PathLegend} from './PathLegend';
import {StillDiagram} from './StillDiagram';
import {FittedText} from './TextLines';

interface Props {
  readonly flow: Flow;
  readonly simulation: Simulation;
  readonly layout: StepSheetLayout;
}

export function StepSheet({
  flow,
  simulation,
  layout: {width, height, court, panels},
}: Props): ReactElement {
  const t = useTranslation();
  const sprites = buildSprites(flow, simulation);
  const captionProps = {
    width: court.width,
    height: PANEL_CAPTION_HEIGHT - spacing.xs,
    maxFontSize: 22,
  };
  return (
    <>
      <Rect width={width} height={height} fill={colors.screen} />
      <ExportHeader
        width={width}
        title={flow.title}
        subtitle={formatFlowSummary(t, flow)}
      />
      {panels.map(({subject, still, x, y}) => (
        <G key={subject} transform={`translate(${x} ${y})`}>
          {typeof subject === 'number' ? (
            <NumberedTitle
              {...captionProps}
              number={subject + 1}
              title={formatActionCaption(t, flow, subject)}
            />
          ) : (
            <FittedText
              {...captionProps}
              x={0}
              y={0}
              text={t(`sharing.captions.${subject}`)}
              color="gold"
            />
          )}
          <StillDiagram
            x={0}
            y={PANEL_CAPTION_HEIGHT}
            layout={court}
            gridOn={flow.gridOn}
            sprites={sprites}
            still={still}
          />
        </G>
      ))}
      <PathLegend
        x={PANEL_GAP}
        y={height - LEGEND_HEIGHT}
        width={width - 2 * PANEL_GAP}
        actions={simulation.timeline.actions.map(({action}) => action)}
      />
    </>
  );
}
