import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from 'src/components/Icon';
import {Text} from 'src/components/Text';
import {spacing} from 'src/theme';
import {styles} from './styles';

const TOAST_DURATION_MS = 3000;

export type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast was called outside ToastProvider');
  }
  return showToast;
}

function ToastMessage({message}: {readonly message: string}): ReactElement {
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => opacity.set(withTiming(1, {duration: 150})), [opacity]);
  return (
    <Animated.View
      style={[
        styles.container,
        {top: Math.max(insets.top, spacing.xs)},
        fadeStyle,
      ]}>
      <View role="alert" style={styles.toast}>
        <Icon name="information-outline" size={20} color="gold" />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  // Each call stores a new object, so that a repeated message restarts the timeout.
  const [toast, setToast] = useState<{message: string} | null>(null);
  const showToast = useCallback<ShowToast>(message => setToast({message}), []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastMessage message={toast.message} />}
    </ToastContext>
  );
}
