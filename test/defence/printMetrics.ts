import type {Flow} from 'src/domain/flow/types';
import {measureDefence} from './measureDefence';
import {buildNamedPlays} from './plays';
import {GENERATOR_NAMES, buildRandomPlays} from './randomPlays';

// Prints the figures of docs/defence.md. Arguments: a seed, and the play count for each generator.
const [seed = 1, playCount = 100] = process.argv.slice(2).map(Number);

const flowsByName: Record<string, Flow[]> = {
  ...Object.fromEntries(
    GENERATOR_NAMES.map(name => [
      name,
      buildRandomPlays(name, seed, playCount),
    ]),
  ),
  named: Object.values(buildNamedPlays()),
};
const rows: Record<string, Record<string, number>> = {};
for (const [name, flows] of Object.entries({
  all: Object.values(flowsByName).flat(),
  ...flowsByName,
})) {
  for (const [metric, value] of Object.entries(measureDefence(flows))) {
    rows[metric] = {...rows[metric], [name]: Number(value.toFixed(2))};
  }
}
console.table(rows);
