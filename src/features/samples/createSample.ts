import type {Flow} from 'src/domain/flow/types';
import type {SampleId} from 'src/domain/samples/catalog';
import {createSampleFlow} from 'src/domain/samples/createSampleFlow';
import type {Translate} from 'src/i18n/types';

export interface Sample {
  readonly id: SampleId;
  readonly aim: string;
  readonly coachingPoint: string;
  readonly flow: Flow;
}

/** Builds the sample in the language of `t`. Its flow has a new id on each call. */
export function createSample(t: Translate, id: SampleId): Sample {
  const title = t(`samples.items.${id}.title`);
  const coachingPoint = t(`samples.items.${id}.coachingPoint`);
  return {
    id,
    aim: t(`samples.items.${id}.aim`),
    coachingPoint,
    flow: createSampleFlow(id, {title, coachingPoint}),
  };
}
