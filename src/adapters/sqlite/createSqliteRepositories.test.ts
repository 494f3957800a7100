import {openNodeDatabase} from 'test/jest/openNodeDatabase';
import {describeRepositoryContract} from 'test/jest/repositoryContract';
import {createSqliteRepositories} from './createSqliteRepositories';

describeRepositoryContract('SQLite', () =>
  createSqliteRepositories(async () => openNodeDatabase()),
);
