import { DEFAULT_FILL_PROFILE, type FillProfile } from '../../domain/best-stop';
import { DEFAULT_FUEL_TYPE, type FuelType } from '../../domain/fuel';
import type { Coordinates } from '../../domain/geo';
import type { SortOrder } from '../../domain/ranking';
import type { StoreDefinition } from './persisted-store';

export const RADIUS_OPTIONS_KM = [5, 10, 20, 50] as const;

export type Settings = {
  deviceId: string;
  fuelType: FuelType;
  radiusKm: (typeof RADIUS_OPTIONS_KM)[number];
  /** The chosen town; null means "Near me". */
  centre: (Coordinates & { label: string }) | null;
  showStale: boolean;
  sortOrder: SortOrder;
  lastReportedFuelType: FuelType | null;
  fillProfile: FillProfile;
};

export function defineSettingsStore(initialDeviceId: string): StoreDefinition<Settings> {
  return {
    name: 'settings',
    version: 1,
    initialState: {
      deviceId: initialDeviceId,
      fuelType: DEFAULT_FUEL_TYPE,
      radiusKm: 20,
      centre: null,
      showStale: false,
      sortOrder: 'price',
      lastReportedFuelType: null,
      fillProfile: DEFAULT_FILL_PROFILE,
    },
  };
}
