import type { Settings } from '@/stores/settings-schema';
import type { Stores } from '@/stores/stores';

export type SettingsOverrides = { [Group in keyof Settings]?: Partial<Settings[Group]> };

export function applySettingsOverrides(stores: Stores, overrides: SettingsOverrides): void {
  for (const group of Object.keys(overrides) as (keyof Settings)[])
    stores.updateSettings(group, overrides[group] ?? {});
}
