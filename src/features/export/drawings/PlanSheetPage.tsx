import type {ReactElement} from 'react';
import {G, Rect} from 'react-native-svg';
import type {CourtLayout} from 'src/domain/court/layout';
import {buildSprites} from 'src/domain/drawing/sprites';
import {
  CARD_PADDING,
  CARD_WIDTH,
  PAGE_FOOTER_HEIGHT,
  PAGE_MARGIN,
  PAGE_SIZE,
  TIME_HEIGHT,
  TITLE_HEIGHT,
  getBodyTop,
  type CardHeading,
  type PlanCard,
  type PlanPage,
} from 'src/domain/export/planSheetLayout';
import {buildOverviewStill} from 'src/domain/export/stills';
import type {Flow} from 'src/domain/flow/types';
import type {Note} from 'src/domain/library/types';
import {simulateStart} from 'src/domain/simulation/simulateFlow';
import {formatNoteSummary} from 'src/features/export/labels';
import {formatEntryTime} from 'src/features/notes/entryLabels';
import {useTranslation} from 'src/i18n';
import {colors, radii} from 'src/theme';
import {ExportHeader} from './ExportHeader';
import {NumberedTitle, TITLE_X} from './NumberedTitle';
import {StillDiagram} from './StillDiagram';
import {FittedText, TextLines} from './TextLines';

function EntryHeading({
  heading,
  width,
}: {
  readonly heading: CardHeading;
  readonly width: number;
}): ReactElement {
  const t = useTranslation();
  const {entry, isContinuation} = heading;
  const duration = t('notes.minutes', {
    minutes: entry.endMinute - entry.startMinute,
  });
  return (
    <>
      <NumberedTitle
        number={entry.index + 1}
        title={entry.displayTitle}
        width={width}
        height={TITLE_HEIGHT}
        maxFontSize={27}
      />
      <FittedText
        text={
          isContinuation
            ? t('sharing.captions.continued')
            : `${duration} · ${formatEntryTime(t, entry)}`
        }
        x={TITLE_X}
        y={TITLE_HEIGHT}
        width={width - TITLE_X}
        height={TIME_HEIGHT}
        maxFontSize={20}
        color="gold"
      />
    </>
  );
}

function EntryDiagram({
  flow,
  court,
}: {
  readonly flow: Flow;
  readonly court: CourtLayout;
}): ReactElement {
  const simulation = simulateStart(flow);
  return (
    <StillDiagram
      x={CARD_WIDTH - 2 * CARD_PADDING - court.width}
      y={0}
      layout={court}
      gridOn={flow.gridOn}
      sprites={buildSprites(flow, simulation)}
      still={buildOverviewStill(flow, simulation.timeline)}
    />
  );
}

function PlanSheetCard({card}: {readonly card: PlanCard}): ReactElement {
  return (
    <G transform={`translate(${PAGE_MARGIN} ${card.y})`}>
      <Rect
        width={CARD_WIDTH}
        height={card.height}
        rx={radii.xl}
        fill={colors.control}
        stroke={colors.border}
      />
      <G transform={`translate(${CARD_PADDING} ${CARD_PADDING})`}>
        {card.heading && (
          <EntryHeading heading={card.heading} width={card.textWidth} />
        )}
        <TextLines
          block={card.body}
          x={0}
          y={getBodyTop(card)}
          font="regular"
        />
        {card.diagram && <EntryDiagram {...card.diagram} />}
      </G>
    </G>
  );
}

interface Props {
  readonly note: Note;
  readonly page: PlanPage;
  readonly pageIndex: number;
  readonly pageCount: number;
}

export function PlanSheetPage({
  note,
  page,
  pageIndex,
  pageCount,
}: Props): ReactElement {
  const t = useTranslation();
  const {width, height} = PAGE_SIZE;
  return (
    <>
      <Rect width={width} height={height} fill={colors.screen} />
      <ExportHeader
        width={width}
        title={note.title}
        subtitle={formatNoteSummary(t, note)}
      />
      {page.map(card => (
        <PlanSheetCard key={card.y} card={card} />
      ))}
      <FittedText
        text={t('sharing.captions.pageNumber', {
          number: pageIndex + 1,
          total: pageCount,
        })}
        x={width / 2}
        y={height - PAGE_FOOTER_HEIGHT}
        width={CARD_WIDTH}
        height={PAGE_FOOTER_HEIGHT}
        maxFontSize={18}
        anchor="middle"
        font="regular"
        color="textSecondary"
      />
    </>
  );
}
