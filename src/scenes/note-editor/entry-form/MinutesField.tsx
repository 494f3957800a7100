import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from 'src/components/Chip';
import {TextField} from 'src/components/TextField';
import {parseMinutes} from 'src/domain/note/parseMinutes';
import {useTranslation} from 'src/i18n';
import {styles} from './styles';

const MINUTE_PRESETS = [5, 10, 15, 20];

interface Props {
  readonly text: string;
  readonly error: string | null;
  readonly onChange: (text: string) => void;
}

export function MinutesField({text, error, onChange}: Props): ReactElement {
  const t = useTranslation();
  return (
    <TextField
      label={t('notes.entry.minutes')}
      placeholder="0"
      value={text}
      error={error}
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={onChange}
      trailing={
        <View style={styles.presets}>
          {MINUTE_PRESETS.map(minutes => (
            <Chip
              key={minutes}
              label={String(minutes)}
              accessibilityLabel={t('notes.minutes', {minutes})}
              isSelected={minutes === parseMinutes(text)}
              onPress={() => onChange(String(minutes))}
            />
          ))}
        </View>
      }
    />
  );
}
