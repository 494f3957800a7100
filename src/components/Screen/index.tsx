import {PortalProvider} from '@gorhom/portal';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from 'src/theme';
import {styles} from './styles';

interface Props {
  /** Limits the content to a readable width on tablets. */
  readonly isNarrow?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The root of a scene. It applies the safe-area insets and hosts the scene's sheets. */
export function Screen({
  isNarrow = false,
  style,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const padding = {
    paddingTop: Math.max(insets.top, spacing.xs),
    paddingBottom: Math.max(insets.bottom, spacing.xs),
    paddingLeft: Math.max(insets.left, spacing.sm),
    paddingRight: Math.max(insets.right, spacing.sm),
  };
  return (
    <View style={styles.root}>
      <PortalProvider>
        <View style={[styles.root, padding]}>
          {banner}
          <View style={[styles.content, isNarrow && styles.narrow, style]}>
            {children}
          </View>
        </View>
      </PortalProvider>
    </View>
  );
}

/** An app-wide notice that every Screen shows above its content. */
export const ScreenBannerContext = createContext<ReactNode>(null);
