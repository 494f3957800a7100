import type {en} from './en';

/** Every language has exactly these keys. */
export type Translations = typeof en;

interface PluralForms {
  readonly one: string;
  readonly other: string;
}

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPath<Translations>;

/** `values` fill the `%{name}` placeholders, and `count` selects the plural form. */
export type Translate = (
  key: TranslationKey,
  values?: Record<string, string | number>,
) => string;
