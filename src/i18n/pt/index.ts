import type {Translations} from 'src/i18n/types';
import {annotate} from './annotate';
import {backup} from './backup';
import {board} from './board';
import {common} from './common';
import {defence} from './defence';
import {flow} from './flow';
import {home} from './home';
import {importing} from './importing';
import {newFlow} from './newFlow';
import {notes} from './notes';
import {purchases} from './purchases';
import {samples} from './samples';
import {settings} from './settings';
import {sharing} from './sharing';
import {team} from './team';
import {tutorial} from './tutorial';

/** Model-translated. */
export const pt: Translations = {
  annotate,
  backup,
  board,
  common,
  defence,
  flow,
  home,
  importing,
  newFlow,
  notes,
  purchases,
  samples,
  settings,
  sharing,
  team,
  tutorial,
};
