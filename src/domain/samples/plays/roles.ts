// The piece ids that createTacticsFlow gives to the players of the 3-1.
export const FIXO = 'red-0';
export const LEFT_ALA = 'red-1';
export const RIGHT_ALA = 'red-2';
export const PIVOT = 'red-3';
