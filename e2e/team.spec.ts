import type {Page} from '@playwright/test';
import {
  getButton,
  getVisibleText,
  openApp,
  tapButton,
  tapRadio,
} from 'e2e/support/app';
import {getPieceView, openFlow, tapPiece, tapTab} from 'e2e/support/board';
import {assignMember} from 'src/domain/editor/editPieces';
import {buildFlow} from 'test/builders';
import {expect, test} from './support/test';

/** Starts the app with 7 Ken in the team and on the piece red-1, and opens the Team screen. */
async function openTeamWithKen(page: Page) {
  const member = {id: 'ken', name: 'Ken', number: 7};
  await openApp(page, {
    team: {id: 'team', name: 'Lions', members: [member], updatedAt: 0},
    flows: [assignMember(buildFlow(), 'red-1', member)],
  });
  await tapButton(page, 'Team');
}

test('acceptance 10: a piece assigned to member 7 Ken shows "7 Ken"', async ({
  page,
}) => {
  await openApp(page, {flows: [buildFlow()]});
  await tapButton(page, 'Team');
  await tapButton(page, 'Add member');
  await page.getByRole('textbox', {name: 'Number'}).fill('7');
  await page.getByRole('textbox', {name: 'Name'}).fill('Ken');
  await tapButton(page, 'Add');
  await tapButton(page, 'Done');
  await tapButton(page, 'Back');

  await openFlow(page, 'Test play');
  await tapTab(page, 'Set up');
  await tapPiece(page, 'red-1');
  await tapRadio(page, /Ken/);
  await expect(getPieceView(page, 'red-1')).toContainText('7 Ken');
});

test('a squad is entered with the keyboard alone', async ({page}) => {
  await openApp(page);
  await tapButton(page, 'Team');
  await tapButton(page, 'Add member');
  for (const keys of ['10\nBruno\n', '1\nMarta\n', '7\nKen\n']) {
    await expect(page.getByRole('textbox', {name: 'Number'})).toBeFocused();
    await page.keyboard.type(keys);
  }
  await tapButton(page, 'Done');
  await expect(getButton(page, /^Edit \d/)).toHaveText([
    /^1Marta/,
    /^7Ken/,
    /^10Bruno/,
  ]);
});

test('a pasted squad survives a restart', async ({page}) => {
  await openApp(page);
  await tapButton(page, 'Team');
  await tapButton(page, 'Paste a squad list');
  await page
    .getByTestId('sheet')
    .getByRole('textbox')
    .fill('1. Marta\nKen (7)\n１０\u3000健太');
  await tapButton(page, 'Add all');
  await getVisibleText(page, '3 members').waitFor();
  await page.reload();
  await tapButton(page, 'Team');
  await expect(getButton(page, /^Edit \d/)).toHaveText([
    /^1Marta/,
    /^7Ken/,
    /^10健太/,
  ]);
});

test('editing a member updates the assigned piece', async ({page}) => {
  await openTeamWithKen(page);
  await tapButton(page, 'Edit 7 Ken');
  await page.getByRole('textbox', {name: 'Number'}).fill('11');
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');
  await openFlow(page, 'Test play');
  await expect(getPieceView(page, 'red-1')).toContainText('11 Ken');
});

test('deleting a member takes the name off the assigned piece', async ({
  page,
}) => {
  await openTeamWithKen(page);
  await tapButton(page, 'Delete 7 Ken');
  await tapButton(page, 'Delete');
  await getVisibleText(page, 'No members yet').waitFor();
  await tapButton(page, 'Back');
  await openFlow(page, 'Test play');
  await expect(getPieceView(page, 'red-1')).toHaveText('7');
});
