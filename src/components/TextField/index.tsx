import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {Icon, type IconName} from 'src/components/Icon';
import {SheetContext} from 'src/components/Sheet/SheetContext';
import {Text} from 'src/components/Text';
import {useAnnouncement} from 'src/components/useAnnouncement';
import {MAX_FONT_SCALE, colors} from 'src/theme';
import {styles} from './styles';

interface Props extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  /** The label still reaches screen readers. */
  readonly isLabelHidden?: boolean;
  readonly icon?: IconName;
  readonly error?: string | null;
  readonly trailing?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  trailing,
  style,
  autoFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const sheetState = useContext(SheetContext);
  const Input = sheetState ? BottomSheetTextInput : TextInput;
  const inputRef = useRef<Pick<TextInput, 'focus'> | null | undefined>(null);
  // A keyboard that rises while a sheet is still opening leaves the sheet misplaced.
  const shouldFocus = autoFocus && (sheetState?.hasOpened ?? true);

  useAnnouncement(error);
  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
    }
  }, [shouldFocus]);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="labelSmall" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <Input
          ref={(input: typeof inputRef.current) => {
            inputRef.current = input;
          }}
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.gold}
          selectionColor={colors.progress}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}
