import {z} from 'zod';
import {
  MAX_ID_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
  type NumberRange,
} from 'src/domain/limits';
import {countCharacters} from 'src/domain/text';
import {checkUniqueIds} from './checkFlowIntegrity';

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** UTF-8 cannot encode an unpaired surrogate, so SQLite would return a different, possibly longer, string. */
const wellFormedStringSchema = z
  .string()
  .overwrite(text =>
    text.replace(SURROGATES, match => (match.length === 2 ? match : '\ufffd')),
  );

/** A string whose length is counted in code points. A code point has at most two UTF-16 units. */
export function defineText(maxLength: number): z.ZodString {
  return wellFormedStringSchema.refine(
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

/**
 * An array whose length is checked before its elements, and whose validation stops at the first invalid
 * element. z.array reports every invalid element, and one file can hold millions of them.
 */
export function defineList<Element>(
  elementSchema: z.ZodType<Element>,
  maxCount: number,
): z.ZodType<Element[]> {
  return z
    .custom<unknown[]>(Array.isArray, 'must be an array')
    .refine(values => values.length <= maxCount, {
      message: `must have at most ${maxCount} elements`,
      params: {isLimit: true},
      abort: true,
    })
    .transform((values, context) => {
      const elements: Element[] = [];
      for (const [index, value] of values.entries()) {
        const result = elementSchema.safeParse(value);
        if (!result.success) {
          const [issue] = result.error.issues;
          context.addIssue({
            ...issue,
            path: [index, ...issue.path],
            continue: false,
          });
          return z.NEVER;
        }
        elements.push(result.data);
      }
      return elements;
    });
}

export function defineNonEmptyList<Element>(
  elementSchema: z.ZodType<Element>,
  maxCount: number,
): z.ZodType<Element[]> {
  return defineList(elementSchema, maxCount).refine(
    elements => elements.length > 0,
    'must have at least 1 element',
  );
}

/** A list whose elements have unique ids. */
export function defineRecordList<Element extends {readonly id: string}>(
  elementSchema: z.ZodType<Element>,
  maxCount: number,
): z.ZodType<Element[]> {
  return defineList(elementSchema, maxCount).superRefine((records, context) =>
    checkUniqueIds(
      context,
      [],
      records.map(({id}) => id),
    ),
  );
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
export const idSchema = wellFormedStringSchema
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
