import type {ReactElement} from 'react';
import {G} from 'react-native-svg';
import {PathArrow} from 'src/components/Court/PathArrow';
import type {FlowAction} from 'src/domain/flow/types';
import type {Point} from 'src/domain/geometry/point';
import {getNotation} from 'src/features/export/labels';
import {useTranslation} from 'src/i18n';
import {FittedText} from './TextLines';

const MAX_ITEM_WIDTH = 200;
const ITEM_HEIGHT = 36;
const ARROW_POINTS = [
  {x: 0, y: ITEM_HEIGHT / 2},
  {x: 64, y: ITEM_HEIGHT / 2},
];
const LABEL_X = 76;

interface Props extends Point {
  readonly width: number;
  readonly actions: readonly FlowAction[];
}

/** Names each kind of arrow that `actions` use. A through pass is drawn like a pass. */
export function PathLegend({x, y, width, actions}: Props): ReactElement {
  const t = useTranslation();
  const notations = [
    ...new Set(
      actions.map(action =>
        action.type === 'throughPass' ? 'pass' : getNotation(action),
      ),
    ),
  ];
  const itemWidth = Math.min(MAX_ITEM_WIDTH, width / notations.length);
  return (
    <>
      {notations.map((notation, index) => (
        <G
          key={notation}
          transform={`translate(${x + index * itemWidth} ${y})`}>
          <PathArrow
            points={ARROW_POINTS}
            type={notation === 'block' ? 'run' : notation}
            isBlock={notation === 'block'}
            unit={2.6}
          />
          <FittedText
            text={t(`flow.actionTypes.${notation}`)}
            x={LABEL_X}
            y={0}
            width={itemWidth - LABEL_X}
            height={ITEM_HEIGHT}
            maxFontSize={20}
            color="textSecondary"
          />
        </G>
      ))}
    </>
  );
}
