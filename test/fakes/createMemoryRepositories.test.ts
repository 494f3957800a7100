import {describeRepositoryContract} from 'test/jest/repositoryContract';
import {createMemoryRepositories} from './createMemoryRepositories';

describeRepositoryContract('the in-memory fake', createMemoryRepositories);
