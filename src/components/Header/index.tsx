import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {useMeasuredSize} from 'src/components/useMeasuredSize';
import {estimateTextWidth} from 'src/domain/drawing/textMetrics';
import {useTranslation} from 'src/i18n';
import {colors, typography} from 'src/theme';
import {styles} from './styles';

interface Props {
  readonly title: string;
  readonly onBack?: () => void;
  /** Replaces the back button. */
  readonly leading?: ReactNode;
  readonly isTitleCentered?: boolean;
  readonly onTitlePress?: () => void;
  /** The buttons on the right. */
  readonly children?: ReactNode;
}

export function Header({
  title,
  onBack,
  leading,
  isTitleCentered = true,
  onTitlePress,
  children,
}: Props): ReactElement {
  const t = useTranslation();
  const [titleSize, handleTitleLayout] = useMeasuredSize();
  // A title that shares the header with several buttons may take two smaller lines.
  const isCompact =
    !isTitleCentered &&
    estimateTextWidth(title, typography.subheading.fontSize) >
      (titleSize?.width ?? Infinity);
  const leadingVariant = isCompact ? 'label' : 'subheading';
  const titleText = (
    <Text
      variant={isTitleCentered ? 'heading' : leadingVariant}
      role="heading"
      numberOfLines={isCompact ? 2 : 1}
      isCentered={isTitleCentered}>
      {title}
    </Text>
  );
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {leading ?? (
          <Touchable
            aria-label={t('common.back')}
            onPress={() => onBack?.()}
            style={styles.backButton}>
            <Svg width={48} height={36} style={styles.backOutline}>
              {/* Drawn in SVG because Android views do not support a skew transform. */}
              <Rect
                x={10}
                y={1}
                width={38}
                height={34}
                rx={11}
                transform="skewX(-16)"
                fill={colors.selected}
                fillOpacity={0.6}
                stroke={colors.accent}
                strokeOpacity={0.7}
              />
            </Svg>
            <Icon name="chevron-left" size={24} />
          </Touchable>
        )}
      </View>
      {onTitlePress ? (
        <Touchable
          accessibilityHint={t('common.rename')}
          onPress={onTitlePress}
          onLayout={handleTitleLayout}
          style={styles.title}>
          {titleText}
        </Touchable>
      ) : (
        <View onLayout={handleTitleLayout} style={styles.title}>
          {titleText}
        </View>
      )}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}
