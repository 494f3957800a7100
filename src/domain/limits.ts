// The editor, the database and the share files obey the same limits. Lengths count code points.
export const MAX_FREE_FLOW_COUNT = 10;
export const MAX_ACTION_COUNT = 50;
export const MAX_PLAYER_COUNT = 20;
export const MAX_BALL_COUNT = 10;
export const MAX_EQUIPMENT_COUNT = 60;
export const MAX_PATH_POINT_COUNT = 64;
export const MAX_WAIT_MS = 3000;
export const MAX_ANNOTATION_COUNT = 200;
export const MAX_ANNOTATION_TEXT_LENGTH = 80;
export const MAX_TRACK_TIME_MS = 3_600_000;
export const MAX_KEYFRAME_COUNT = 4000;
export const MAX_ID_LENGTH = 100;
export const MAX_TITLE_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_NAME_LENGTH = 30;
export const MAX_MEMBER_NAME_LENGTH = 20;
export const MAX_SHIRT_NUMBER = 99;
export const MAX_TAG_COUNT = 10;
export const MAX_TAG_LENGTH = 30;
export const MAX_ENTRY_COUNT = 50;
export const MAX_ENTRY_MINUTES = 180;
export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_SHARE_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;

/** Applies separately to a backup's flows, notes, folders, formations and members. */
export const MAX_BACKUP_RECORD_COUNT = 50_000;

/** Bounds the duration of a flow, and with it the cost of a simulation. */
export const MAX_PATH_LENGTH_M = 200;

export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

/** Annotations may reach outside the court, so that a goal or a corner taker can be circled. */
export const ANNOTATION_COORDINATE_RANGE: NumberRange = {min: -0.1, max: 1.1};
export const ANNOTATION_SIZE_RANGE: NumberRange = {min: 0.25, max: 4};

export const DEFENCE_SETTING_RANGES = {
  cover: {min: 0, max: 100},
  gkDepth: {min: 0, max: 100},
  speed: {min: 0.5, max: 1.5},
  reactionS: {min: 0, max: 1},
} as const satisfies Record<string, NumberRange>;
