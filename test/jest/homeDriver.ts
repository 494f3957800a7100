import {fireEvent, screen} from '@testing-library/react-native';
import type {Flow} from 'src/domain/flow/types';
import {UNFILTERED_QUERY} from 'src/domain/library/query';
import type {ItemRepository, LibraryBatch} from 'src/repositories';
import {HomeScene} from 'src/scenes/home';
import {buildFlow} from 'test/builders';
import {
  createFakeServices,
  type FakeServices,
} from 'test/fakes/createFakeServices';
import {advanceTime, pressControl, renderScene} from './renderScene';

export function renderHome(
  library: LibraryBatch = {},
  services: FakeServices = createFakeServices(),
) {
  return renderScene('Home', HomeScene, {library, services});
}

/** Builds flows titled "Play 1" onwards, which Home lists in that order. */
export function buildFlows(count: number): Flow[] {
  return Array.from({length: count}, (_, index) =>
    buildFlow({title: `Play ${index + 1}`, updatedAt: count - index}),
  );
}

export function getCardTitles(): string[] {
  return screen
    .queryAllByTestId('item-title')
    .map(title => title.props.children);
}

export async function chooseMenuItem(
  cardTitle: string,
  menuTitle: string,
): Promise<void> {
  await pressControl(`Options for ${cardTitle}`);
  await pressControl(menuTitle);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function listStoredItems<Item>(
  repository: ItemRepository<Item>,
): Promise<readonly Item[]> {
  return (await repository.list(UNFILTERED_QUERY, {offset: 0, limit: 100}))
    .items;
}

export function failDraftWrites({repositories}: FakeServices): void {
  jest
    .spyOn(repositories, 'saveBatch')
    .mockRejectedValue(new Error('disk is full'));
}
