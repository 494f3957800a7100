import {DATABASE_NAME} from 'src/adapters/sqlite/connection';
import {open} from '../../node_modules/@op-engineering/op-sqlite/node/dist/index.js';

// The package's exports would resolve to its phone build under the React Native preset.

/** Opens real SQLite through op-sqlite's Node build, in memory unless `directory` is given. */
export function openNodeDatabase(directory = ':memory:') {
  return open({name: DATABASE_NAME, location: directory});
}
