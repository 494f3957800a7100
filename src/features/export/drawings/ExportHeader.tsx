import {useId, type ReactElement} from 'react';
import {Defs, G, LinearGradient, Rect, Stop} from 'react-native-svg';
import {BRAND_MARK_UNITS, BrandMarkShapes} from 'src/components/BrandMark';
import {HEADER_HEIGHT} from 'src/domain/export/frameLayout';
import {useTranslation} from 'src/i18n';
import {colors} from 'src/theme';
import {FittedText} from './TextLines';

const MARGIN = 28;
const WORDMARK_WIDTH = 100;
const RULE_HEIGHT = 4;

interface Props {
  readonly width: number;
  readonly title: string;
  readonly subtitle: string;
}

/** The opaque band at the top of every video and picture. */
export function ExportHeader({width, title, subtitle}: Props): ReactElement {
  const t = useTranslation();
  const gradientId = useId();
  const brandX = width - MARGIN - WORDMARK_WIDTH - BRAND_MARK_UNITS;
  const textWidth = brandX - 2 * MARGIN;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.progress} />
          <Stop offset={1} stopColor={colors.selected} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={HEADER_HEIGHT} fill={colors.header} />
      <Rect
        y={HEADER_HEIGHT - RULE_HEIGHT}
        width={width}
        height={RULE_HEIGHT}
        fill={`url(#${gradientId})`}
      />
      <FittedText
        text={title}
        x={MARGIN}
        y={12}
        width={textWidth}
        height={54}
        maxFontSize={36}
      />
      <FittedText
        text={subtitle}
        x={MARGIN}
        y={64}
        width={textWidth}
        height={32}
        maxFontSize={22}
        color="gold"
      />
      <G
        transform={`translate(${brandX} ${(HEADER_HEIGHT - RULE_HEIGHT - BRAND_MARK_UNITS) / 2})`}>
        <BrandMarkShapes />
        <FittedText
          text={t('common.appName')}
          x={BRAND_MARK_UNITS}
          y={0}
          width={WORDMARK_WIDTH + MARGIN}
          height={BRAND_MARK_UNITS}
          maxFontSize={25}
          font="wordmark"
        />
      </G>
    </>
  );
}
