/** The first value of each switch is its default. */
export const SWITCHES = {
  database: {label: 'Database', values: ['works', 'write fails', 'open fails']},
  billing: {
    label: 'Billing',
    values: [
      'succeeds',
      'cancelled',
      'pending',
      'no network',
      'unavailable',
      'refunded',
    ],
  },
  ads: {label: 'Ads', values: ['loads', 'fails']},
  photos: {label: 'Photos', values: ['allowed', 'denied']},
  encoder: {label: 'Video encoder', values: ['works', 'fails']},
} as const;

export type SwitchName = keyof typeof SWITCHES;
export type SwitchValue<Name extends SwitchName> =
  (typeof SWITCHES)[Name]['values'][number];

export const SWITCH_NAMES = Object.keys(SWITCHES) as SwitchName[];

/** Switches live in localStorage, which the panel and the app's iframe share. */
export function getSwitchKey(name: SwitchName): string {
  return `preview.${name}`;
}

export function readSwitch<Name extends SwitchName>(
  name: Name,
): SwitchValue<Name> {
  return (localStorage.getItem(getSwitchKey(name)) ??
    SWITCHES[name].values[0]) as SwitchValue<Name>;
}
