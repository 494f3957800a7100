import {z} from 'zod';
import {VIEW_RANGES} from 'src/domain/court/court';
import {DEFAULT_DEFENCE_SETTINGS} from 'src/domain/flow/factories';
import * as model from 'src/domain/flow/types';
import * as limits from 'src/domain/limits';
import {checkFlowIntegrity} from './checkFlowIntegrity';
import {
  defineList,
  defineNonEmptyList,
  defineNullable,
  defineNumber,
  defineOptional,
  defineRecordList,
  defineText,
  idSchema,
  localItemFields,
  tagsSchema,
  timestampSchema,
  titleSchema,
} from './fields';

const MAX_PIECE_COUNT =
  limits.MAX_PLAYER_COUNT + limits.MAX_BALL_COUNT + limits.MAX_EQUIPMENT_COUNT;
const HEX_COLOR = /^#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})$/i;

export const pointSchema = z.object({
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
export const shirtNumberSchema = z
  .number()
  .int()
  .min(0)
  .max(limits.MAX_SHIRT_NUMBER);
const pathSchema = defineList(pointSchema, limits.MAX_PATH_POINT_COUNT);

const pieceSchema = pointSchema.extend({
  id: idSchema,
  type: z.enum(model.PIECE_TYPES),
  team: defineNullable(z.enum(model.TEAM_COLORS)),
  pinned: defineOptional(z.boolean(), false),
  memberId: defineNullable(idSchema),
  name: defineNullable(defineText(limits.MAX_MEMBER_NAME_LENGTH)),
  number: defineNullable(shirtNumberSchema),
  rotationDegrees: defineOptional(z.number().min(-360).max(360), 0),
});

/** A memberId in a share file would refer to the sender's team, so it is ignored. */
const sharedPieceSchema = pieceSchema
  .omit({memberId: true})
  .transform(piece => ({...piece, memberId: null}));

const actionSchema = z.object({
  id: idSchema,
  type: z.enum(model.ACTION_TYPES),
  actorId: idSchema,
  targetId: defineNullable(idSchema),
  ballId: defineNullable(idSchema),
  path: defineOptional(pathSchema, []),
  receive: defineNullable(z.enum(model.RECEIVE_STYLES)),
  passStyle: defineOptional(z.enum(model.PASS_STYLES), 'driven'),
  waitMs: defineOptional(z.number().int().min(0).max(limits.MAX_WAIT_MS), 0),
  waitMode: defineOptional(z.enum(model.WAIT_MODES), 'manual'),
  winMode: defineNullable(z.enum(model.WIN_MODES)),
  swapScope: defineOptional(z.enum(model.SWAP_SCOPES), 'team'),
  isBlock: defineOptional(z.boolean(), false),
});

const {cover, gkDepth, speed, reactionS} = limits.DEFENCE_SETTING_RANGES;

const defenceSettingsSchema: z.ZodType<model.DefenceSettings> = z.object({
  approach: defineOptional(
    z.enum(model.APPROACHES),
    DEFAULT_DEFENCE_SETTINGS.approach,
  ),
  cover: defineOptional(
    defineNumber(cover).int(),
    DEFAULT_DEFENCE_SETTINGS.cover,
  ),
  gkDepth: defineOptional(
    defineNumber(gkDepth).int(),
    DEFAULT_DEFENCE_SETTINGS.gkDepth,
  ),
  speed: defineOptional(defineNumber(speed), DEFAULT_DEFENCE_SETTINGS.speed),
  reactionS: defineOptional(
    defineNumber(reactionS),
    DEFAULT_DEFENCE_SETTINGS.reactionS,
  ),
  setPieceShape: defineNullable(z.enum(model.SET_PIECE_SHAPES)),
  marks: defineOptional(
    defineList(
      z.object({defenderId: idSchema, attackerId: idSchema}),
      limits.MAX_PLAYER_COUNT,
    ),
    [],
  ),
});

const defenderTrackSchema = z.object({
  pieceId: idSchema,
  keyframes: defineList(
    pointSchema.extend({
      tMs: z.number().int().min(0).max(limits.MAX_TRACK_TIME_MS),
    }),
    limits.MAX_KEYFRAME_COUNT,
  ).transform(keyframes =>
    keyframes.sort((first, second) => first.tMs - second.tMs),
  ),
});

const annotationPointSchema = z.object({
  x: defineNumber(limits.ANNOTATION_COORDINATE_RANGE),
  y: defineNumber(limits.ANNOTATION_COORDINATE_RANGE),
});

const annotationSchema = z.object({
  id: idSchema,
  actionIndex: z.number().int().min(0),
  tool: z.enum(model.ANNOTATION_TOOLS),
  points: defineNonEmptyList(
    annotationPointSchema,
    limits.MAX_PATH_POINT_COUNT,
  ),
  text: defineNullable(defineText(limits.MAX_ANNOTATION_TEXT_LENGTH)),
  color: z.string().regex(HEX_COLOR),
  size: defineNumber(limits.ANNOTATION_SIZE_RANGE),
});

const sharedFlowFields = {
  id: idSchema,
  title: titleSchema,
  tags: tagsSchema,
  kind: z.enum(model.FLOW_KINDS),
  setPlay: defineOptional(z.enum(model.SET_PLAYS), 'none'),
  defenceMode: z.enum(model.DEFENCE_MODES),
  ballTimingMode: defineOptional(z.enum(model.BALL_TIMING_MODES), 'sequential'),
  viewRange: defineOptional(z.enum(VIEW_RANGES), 'full'),
  gridOn: defineOptional(z.boolean(), false),
  pieces: defineRecordList(sharedPieceSchema, MAX_PIECE_COUNT),
  actions: defineRecordList(actionSchema, limits.MAX_ACTION_COUNT),
  defenceSettings: defineOptional(
    defenceSettingsSchema,
    DEFAULT_DEFENCE_SETTINGS,
  ),
  defenderTracks: defineOptional(
    defineList(defenderTrackSchema, limits.MAX_PLAYER_COUNT),
    [],
  ),
  annotations: defineOptional(
    defineRecordList(annotationSchema, limits.MAX_ANNOTATION_COUNT),
    [],
  ),
};

/** A flow as a share file carries it. */
export type SharedFlow = model.FlowContent &
  Pick<model.Flow, 'id' | 'title' | 'tags'>;

export const sharedFlowSchema: z.ZodType<SharedFlow> = z
  .object(sharedFlowFields)
  .superRefine(checkFlowIntegrity);

/** A flow as the database and a backup store it. */
export const flowSchema: z.ZodType<model.Flow> = z
  .object({
    ...sharedFlowFields,
    ...localItemFields,
    pieces: defineRecordList(pieceSchema, MAX_PIECE_COUNT),
    formationId: defineNullable(idSchema),
    createdAt: timestampSchema,
  })
  .superRefine(checkFlowIntegrity);
