import {readFileSync} from 'node:fs';
import {createSqliteRepositories} from 'src/adapters/sqlite/createSqliteRepositories';
import {interceptStatements} from './interceptStatements';
import {openNodeDatabase} from './openNodeDatabase';

/**
 * The entry point of a child process. It reads its parameters from standard input, saves `flows` one by
 * one, and sends itself SIGKILL before the statement at `killIndex`.
 */
async function saveFlowsUntilKilled(): Promise<void> {
  const {directory, flows, killIndex} = JSON.parse(readFileSync(0, 'utf8'));
  const database = openNodeDatabase(directory);
  // A minimal page cache makes SQLite write uncommitted pages to the database file.
  database.executeSync('PRAGMA cache_size = 1');
  let statementIndex = 0;
  const repositories = createSqliteRepositories(async () =>
    interceptStatements(database, () => {
      if (statementIndex++ === killIndex) {
        process.kill(process.pid, 'SIGKILL');
      }
    }),
  );
  await repositories.open();
  statementIndex = 0;
  for (const flow of flows) {
    await repositories.flows.save(flow);
  }
}

saveFlowsUntilKilled();
