import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  Pressable,
  View,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Dialog} from 'src/components/Dialog';
import {Text} from 'src/components/Text';
import {useTranslation} from 'src/i18n';
import {sizes, spacing} from 'src/theme';
import {SheetContext} from './SheetContext';
import {styles} from './styles';
import {useBackHandler} from './useBackHandler';

export const SHEET_ANIMATION_MS = 220;
const ANIMATION_CONFIG = {
  duration: SHEET_ANIMATION_MS,
  easing: Easing.out(Easing.cubic),
};
const MAX_HEIGHT_RATIO = 0.92;
/** @gorhom/bottom-sheet 5.2.14 can skip its opening animation on Android when it mounts on a busy JS thread. */
const OPEN_RETRY_MS = 800;

export interface SheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly title?: string;
  /** Fixes the height and leaves the scene above the sheet undimmed and touchable. */
  readonly dockedHeight?: number;
  /** Places the sheet against the right edge with this width, instead of centring it. */
  readonly dockedWidth?: number;
  /** Turn off for content with its own drags, such as sliders. The handle still closes the sheet. */
  readonly isContentDraggable?: boolean;
  /** Turn off to stop the backdrop and a downward drag from closing the sheet. */
  readonly isDismissible?: boolean;
  readonly children: ReactNode;
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  dockedHeight,
  dockedWidth,
  isContentDraggable = true,
  isDismissible = true,
  children,
}: SheetProps): ReactElement {
  const t = useTranslation();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  // The backdrop closes the sheet only once it is up, so that the second tap of a double tap is ignored.
  const [hasOpened, setHasOpened] = useState(false);
  const handleChange = useCallback(() => setHasOpened(true), []);
  const [isFormDirty, setIsFormDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const sheetState = useMemo(() => ({hasOpened, setIsFormDirty}), [hasOpened]);
  const requestClose = isFormDirty
    ? (): void => setIsConfirmingDiscard(true)
    : onClose;
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.get() + 1,
  }));
  const snapPoints = useMemo(
    () => (dockedHeight === undefined ? undefined : [dockedHeight]),
    [dockedHeight],
  );
  const isModal = dockedHeight === undefined;
  const sideMargin = Math.max(0, (width - sizes.sheetMaxWidth) / 2);
  const margins =
    dockedWidth === undefined
      ? {marginHorizontal: sideMargin}
      : {
          marginLeft: width - dockedWidth - insets.right,
          marginRight: insets.right,
        };

  useBackHandler(isOpen, requestClose);
  usePreventRemove(useIsFocused() && isOpen && isFormDirty, requestClose);
  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);
  useEffect(() => {
    if (!isOpen || hasOpened) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => sheetRef.current?.snapToIndex(0),
      OPEN_RETRY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isOpen, hasOpened]);

  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={isModal && isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={requestClose}
      style={styles.container}>
      {isModal && (
        <Animated.View
          style={[
            styles.backdrop,
            !isOpen && styles.untouchable,
            backdropStyle,
          ]}>
          {isOpen && hasOpened && (
            <Pressable
              role="button"
              aria-label={t('common.close')}
              onPress={isDismissible ? requestClose : Keyboard.dismiss}
              style={styles.backdropButton}
            />
          )}
        </Animated.View>
      )}
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={title ?? null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        snapPoints={snapPoints}
        enableDynamicSizing={isModal}
        maxDynamicContentSize={(height - insets.top) * MAX_HEIGHT_RATIO}
        topInset={insets.top}
        enablePanDownToClose={isDismissible && !isFormDirty}
        enableContentPanningGesture={isContentDraggable}
        keyboardBlurBehavior="restore"
        onChange={handleChange}
        onClose={isOpen ? onClose : undefined}
        containerStyle={margins}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            testID="sheet"
            style={[
              styles.content,
              {paddingBottom: Math.max(insets.bottom, spacing.md)},
              !isOpen && styles.untouchable,
            ]}>
            {title !== undefined && (
              <Text variant="heading" role="heading" numberOfLines={2}>
                {title}
              </Text>
            )}
            <SheetContext value={sheetState}>{children}</SheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {isOpen && isConfirmingDiscard && (
        <Dialog
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </View>
  );
}

// The library's own background and handle have fixed English screen reader labels.
function SheetBackground({
  style,
}: {
  readonly style?: StyleProp<ViewStyle>;
}): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}
