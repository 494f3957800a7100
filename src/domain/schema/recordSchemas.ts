import {z} from 'zod';
import {FORMATION_ROLES, type Formation} from 'src/domain/flow/types';
import {
  LIBRARY_ITEM_KINDS,
  type Folder,
  type Team,
} from 'src/domain/library/types';
import {
  MAX_BACKUP_RECORD_COUNT,
  MAX_MEMBER_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PLAYER_COUNT,
} from 'src/domain/limits';
import {
  defineNonEmptyList,
  defineRecordList,
  defineText,
  idSchema,
  timestampSchema,
} from './fields';
import {pointSchema, shirtNumberSchema} from './flowSchema';

const nameSchema = defineText(MAX_NAME_LENGTH);

export const folderSchema: z.ZodType<Folder> = z.object({
  id: idSchema,
  name: nameSchema.min(1),
  kind: z.enum(LIBRARY_ITEM_KINDS),
});

export const customFormationSchema: z.ZodType<Formation> = z.object({
  id: idSchema,
  name: nameSchema.min(1),
  builtIn: z.literal(false),
  positions: defineNonEmptyList(
    pointSchema.extend({role: z.enum(FORMATION_ROLES)}),
    MAX_PLAYER_COUNT,
  ),
});

const memberSchema = z.object({
  id: idSchema,
  name: defineText(MAX_MEMBER_NAME_LENGTH).min(1),
  number: shirtNumberSchema,
});

export const teamSchema: z.ZodType<Team> = z.object({
  id: idSchema,
  name: nameSchema,
  members: defineRecordList(memberSchema, MAX_BACKUP_RECORD_COUNT),
  updatedAt: timestampSchema,
});
