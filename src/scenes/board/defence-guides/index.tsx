import type {ReactElement} from 'react';
import {G, Line, Rect} from 'react-native-svg';
import {TextPill, getTextPillSize} from 'src/components/Court/CenteredText';
import {formatCourtTransform} from 'src/components/Court/CourtMarkings';
import {SvgLayer} from 'src/components/Court/SvgLayer';
import {COURT_WIDTH_M} from 'src/domain/court/court';
import {isPositionVisible, toViewPoint} from 'src/domain/court/layout';
import {PRESS_LINE_Y_M} from 'src/domain/defence/constants';
import type {Approach} from 'src/domain/flow/types';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {courtColors, pieceColors} from 'src/theme';
import {MarkingLine} from './MarkingLine';

const LABEL_FONT_SIZE = 10;
const LABEL_EDGE_MARGIN_PT = 12;

function PressLine({approach}: {readonly approach: Approach}): ReactElement {
  const t = useTranslation();
  const {layout} = useStage();
  const y = PRESS_LINE_Y_M[approach];
  const text = t('defence.pressLine');
  const labelCenter = toViewPoint(layout, {x: COURT_WIDTH_M * 0.17, y});
  const minLabelX = getTextPillSize(text, LABEL_FONT_SIZE).width / 2;
  const isVisible = isPositionVisible(layout, {x: COURT_WIDTH_M / 2, y});
  return (
    <SvgLayer size={layout}>
      <G testID="press-line" transform={formatCourtTransform(layout)}>
        <Rect
          width={COURT_WIDTH_M}
          height={y}
          fill={pieceColors.blue.fill}
          fillOpacity={0.1}
        />
        <Line
          x1={0}
          y1={y}
          x2={COURT_WIDTH_M}
          y2={y}
          stroke={courtColors.markLine}
          strokeWidth={0.2}
          strokeDasharray="0.6 0.4"
        />
      </G>
      {isVisible && (
        <TextPill
          x={Math.max(minLabelX, labelCenter.x)}
          y={Math.min(labelCenter.y, layout.height - LABEL_EDGE_MARGIN_PT)}
          text={text}
          fontSize={LABEL_FONT_SIZE}
          color={courtColors.markLine}
        />
      )}
    </SvgLayer>
  );
}

/** The press line and who marks whom, drawn under the pieces. */
export function DefenceGuides(): ReactElement | null {
  const {flow, simulation} = useBoard();
  if (flow.defenceMode !== 'auto') {
    return null;
  }
  return (
    <>
      <PressLine approach={flow.defenceSettings.approach} />
      {Object.entries(simulation.marks).map(([defenderId, markIds]) => (
        <MarkingLine
          key={defenderId}
          defenderId={defenderId}
          markIds={markIds}
        />
      ))}
    </>
  );
}
