import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {BrandMark} from 'src/components/BrandMark';
import {IconButton} from 'src/components/IconButton';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {estimateTextWidth} from 'src/domain/drawing/textMetrics';
import {MAX_FREE_FLOW_COUNT} from 'src/domain/limits';
import {useTranslation} from 'src/i18n';
import {typography} from 'src/theme';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {styles} from './styles';
import {useHomeHeaderViewModel} from './useHomeHeaderViewModel';

/** Below this window width the wordmark shrinks to leave room for the counter. */
/** The header's width without the counter's text. */
const FIXED_WIDTH = 304;
const COMPACT_FIXED_WIDTH = 244;
const COMPACT_WINDOW_WIDTH = 370;

/** `children` are centred between the wordmark and the buttons. */
export function HomeHeader({children}: PropsWithChildren): ReactElement {
  const t = useTranslation();
  const {width} = useWindowLayout();
  const {ownFlowCount, openStore, openTeam, openSettings} =
    useHomeHeaderViewModel();
  const isCompact = width < COMPACT_WINDOW_WIDTH;
  const counterLabel = t('home.flowCounter', {
    used: ownFlowCount ?? 0,
    max: MAX_FREE_FLOW_COUNT,
  });
  const counterWidth = width - (isCompact ? COMPACT_FIXED_WIDTH : FIXED_WIDTH);
  const fitsUnit =
    estimateTextWidth(counterLabel, typography.labelSmall.fontSize) <=
    counterWidth;
  return (
    <View style={styles.header}>
      <BrandMark size={isCompact ? 26 : 34} />
      <Text
        variant={isCompact ? 'heading' : 'display'}
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={styles.wordmark}>
        {t('common.appName')}
      </Text>
      <View style={[styles.center, Boolean(children) && styles.padded]}>
        {children}
      </View>
      {ownFlowCount !== null && (
        <Touchable
          aria-label={counterLabel}
          accessibilityHint={t('home.flowCounterHint')}
          onPress={openStore}
          style={styles.counter}>
          <View style={styles.counterPill}>
            <Text variant="labelSmall" color="gold" numberOfLines={1}>
              {fitsUnit
                ? counterLabel
                : `${ownFlowCount}/${MAX_FREE_FLOW_COUNT}`}
            </Text>
          </View>
        </Touchable>
      )}
      <IconButton
        icon="account-group"
        label={t('home.team')}
        onPress={openTeam}
      />
      <IconButton
        icon="cog-outline"
        label={t('home.settings')}
        onPress={openSettings}
      />
    </View>
  );
}
