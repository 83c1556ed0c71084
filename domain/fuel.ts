/** In display order. */
export const FUEL_TYPES = ['D50', 'D10', 'D500', 'P93', 'P95'] as const;

export type FuelType = (typeof FUEL_TYPES)[number];

export const DEFAULT_FUEL_TYPE: FuelType = 'D50';

export const FUEL_NAMES: Record<FuelType, string> = {
  D50: 'Diesel 50ppm',
  D10: 'Diesel 10ppm',
  D500: 'Diesel 500ppm',
  P93: 'Petrol 93',
  P95: 'Petrol 95',
};

/** The state fixes the pump price of petrol by zone, but not that of diesel. */
export function isPriceRegulated(fuelType: FuelType): boolean {
  return fuelType === 'P93' || fuelType === 'P95';
}
