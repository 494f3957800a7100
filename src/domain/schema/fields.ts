import {z} from 'zod';
import {
  MAX_ID_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
  type NumberRange,
} from 'src/domain/limits';
import {countCharacters} from 'src/domain/text';

/** A string whose length is counted in code points. A code point has at most two UTF-16 units. */
export function defineText(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      text =>
        text.length <= maxLength ||
        (text.length <= 2 * maxLength && countCharacters(text) <= maxLength),
      {
        message: `must have at most ${maxLength} characters`,
        params: {isLimit: true},
      },
    );
}

export function defineNumber({min, max}: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

/** An array whose length is checked before its elements, so an oversized one is refused quickly. */
export function defineList<Element>(
  element: z.ZodType<Element>,
  maxCount: number,
): z.ZodType<Element[]> {
  return z
    .unknown()
    .refine(value => !Array.isArray(value) || value.length <= maxCount, {
      message: `must have at most ${maxCount} elements`,
      params: {isLimit: true},
      abort: true,
    })
    .pipe(z.array(element));
}

/** A field that reads as `fallback` when it is absent or null. */
export function defineOptional<Value>(
  schema: z.ZodType<Value>,
  fallback: NoInfer<Value>,
): z.ZodType<Value> {
  return schema.nullish().transform(value => value ?? fallback);
}

/** A field that reads as null when it is absent. */
export function defineNullable<Value>(
  schema: z.ZodType<Value>,
): z.ZodType<Value | null> {
  return defineOptional<Value | null>(schema, null);
}

// Ids are object keys in the timeline and the store, so the names of inherited properties are refused.
export const idSchema = z
  .string()
  .min(1)
  .max(MAX_ID_LENGTH)
  .refine(
    id => !(id in Object.prototype),
    'must not be a reserved property name',
  );
export const titleSchema = z
  .string()
  .trim()
  .pipe(defineText(MAX_TITLE_LENGTH).min(1));
export const tagsSchema = defineOptional(
  defineList(defineText(MAX_TAG_LENGTH), MAX_TAG_COUNT),
  [],
).transform(tags => [...new Set(tags.map(tag => tag.trim()).filter(Boolean))]);
export const timestampSchema = z.number().int().min(0).max(8.64e15);

/** The fields of a LibraryItem that stay out of share files. */
export const localItemFields = {
  folderId: defineNullable(idSchema),
  pinned: defineOptional(z.boolean(), false),
  received: defineOptional(z.boolean(), false),
  updatedAt: timestampSchema,
};
