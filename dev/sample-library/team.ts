import type {Formation} from 'src/domain/flow/types';
import type {Team} from 'src/domain/library/types';
import {placeAttackers, placeGoalkeeper} from 'src/domain/presets/formations';

/** Includes 4, 7, 9 and 10, the numbers of a tactics flow's attackers. */
export const SAMPLE_TEAM: Team = {
  id: 'sample-team',
  name: 'Riverside Futsal',
  updatedAt: 0,
  members: [
    {number: 1, name: 'Marta'},
    {number: 4, name: 'Dani'},
    {number: 5, name: 'Sam'},
    {number: 7, name: 'Ken'},
    {number: 8, name: 'Inês'},
    {number: 9, name: 'Leo'},
    {number: 10, name: 'Bruno'},
    {number: 11, name: 'Yuki'},
  ].map(member => ({...member, id: `sample-member-${member.number}`})),
};

export const SAMPLE_FORMATION: Formation = {
  id: 'sample-formation',
  name: 'Wide pivot',
  builtIn: false,
  positions: [
    ...placeAttackers([11, 20], [3, 16], [17.5, 17], [17, 6]),
    placeGoalkeeper(),
  ],
};
