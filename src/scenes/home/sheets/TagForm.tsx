import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from 'src/components/Chip';
import {FormButtons} from 'src/components/FormButtons';
import {IconButton} from 'src/components/IconButton';
import {SectionTitle} from 'src/components/SectionTitle';
import {TextField} from 'src/components/TextField';
import {
  addTypedTags,
  suggestTags,
  validateTags,
  type TagsError,
} from 'src/domain/library/tags';
import {MAX_TAG_COUNT, MAX_TAG_LENGTH} from 'src/domain/limits';
import {useTranslation} from 'src/i18n';
import type {Translate} from 'src/i18n/types';
import {styles} from './styles';

const MAX_SUGGESTION_COUNT = 12;

interface Props {
  readonly initialTags: readonly string[];
  readonly knownTags: readonly string[];
  readonly onSubmit: (tags: readonly string[]) => void;
  readonly onCancel: () => void;
}

function formatError(t: Translate, error: TagsError): string {
  return error === 'tooLong'
    ? t('common.tooLong', {max: MAX_TAG_LENGTH})
    : t('home.tags.tooMany', {max: MAX_TAG_COUNT});
}

export function TagForm({
  initialTags,
  knownTags,
  onSubmit,
  onCancel,
}: Props): ReactElement {
  const t = useTranslation();
  const [tags, setTags] = useState(initialTags);
  const [text, setText] = useState('');
  const [error, setError] = useState<TagsError | null>(null);
  const isDirty = tags !== initialTags || text !== '';
  const suggestions = suggestTags(tags, text, knownTags).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );

  /** Selects `nextTags` and clears the field, or shows why they are invalid. Returns whether they are valid. */
  function selectTags(nextTags: readonly string[]): boolean {
    const nextError = validateTags(nextTags);
    setError(nextError);
    if (nextError === null) {
      setTags(nextTags);
      setText('');
    }
    return nextError === null;
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function addText(): void {
    selectTags(addTypedTags(tags, text, knownTags));
  }

  function removeTag(tag: string): void {
    setTags(tags.filter(other => other !== tag));
    setError(null);
  }

  function submitTags(): void {
    const nextTags = addTypedTags(tags, text, knownTags);
    if (selectTags(nextTags)) {
      onSubmit(nextTags);
    }
  }

  return (
    <>
      {tags.length > 0 && (
        <View style={styles.chips}>
          {tags.map(tag => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={t('home.tags.remove', {tag})}
              trailingIcon="close"
              isSelected
              onPress={() => removeTag(tag)}
            />
          ))}
        </View>
      )}
      <TextField
        label={t('home.tags.newTag')}
        placeholder={t('home.tags.placeholder')}
        value={text}
        error={error && formatError(t, error)}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={addText}
        trailing={
          <IconButton
            icon="plus"
            label={t('home.tags.add')}
            isDisabled={text.trim() === ''}
            onPress={addText}
          />
        }
      />
      {suggestions.length > 0 && (
        <>
          <SectionTitle title={t('home.tags.suggestions')} />
          <View style={styles.chips}>
            {suggestions.map(tag => (
              <Chip
                key={tag}
                label={tag}
                icon="plus"
                onPress={() => selectTags([...tags, tag])}
              />
            ))}
          </View>
        </>
      )}
      <FormButtons isDirty={isDirty} onClose={onCancel} onSubmit={submitTags} />
    </>
  );
}
