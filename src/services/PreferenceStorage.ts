import type {Entitlement} from 'src/domain/library/entitlement';

export interface Preferences extends Entitlement {
  /** The language chosen in Settings, or null to follow the device. */
  readonly languageTag: string | null;
}

export interface PreferenceStorage {
  load(): Promise<Preferences>;
  save(preferences: Preferences): Promise<void>;
}
