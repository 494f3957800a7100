import {z} from 'zod';
import type {Note} from 'src/domain/library/types';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_ENTRY_COUNT,
  MAX_ENTRY_MINUTES,
  MAX_TITLE_LENGTH,
} from 'src/domain/limits';
import {
  defineList,
  defineNullable,
  defineOptional,
  defineRecordList,
  defineText,
  idSchema,
  localItemFields,
  tagsSchema,
  titleSchema,
} from './fields';

const descriptionSchema = defineOptional(
  defineText(MAX_DESCRIPTION_LENGTH),
  '',
);

const sharedEntrySchema = z.object({
  flowId: defineNullable(idSchema),
  title: defineOptional(defineText(MAX_TITLE_LENGTH), ''),
  minutes: z.number().int().min(0).max(MAX_ENTRY_MINUTES),
  description: descriptionSchema,
});

export const sharedNoteSchema = z.object({
  title: titleSchema,
  description: descriptionSchema,
  tags: tagsSchema,
  entries: defineList(sharedEntrySchema, MAX_ENTRY_COUNT),
});

/** A note as a share file carries it. */
export type SharedNote = z.infer<typeof sharedNoteSchema>;

/** A note as the database and a backup store it. */
export const noteSchema: z.ZodType<Note> = sharedNoteSchema.extend({
  ...localItemFields,
  id: idSchema,
  entries: defineRecordList(
    sharedEntrySchema.extend({id: idSchema}),
    MAX_ENTRY_COUNT,
  ),
});
