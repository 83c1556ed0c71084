import { router } from 'expo-router';

import type { FuelType } from '../../../domain/fuel';

export function openStation(id: string, fuelType?: FuelType): void {
  router.navigate({ pathname: '/station/[id]', params: { id, fuelType } });
}

export function openReportForm(stationId?: string, fuelType?: FuelType): void {
  router.navigate({ pathname: '/report', params: { stationId, fuelType } });
}

export function openSearch(): void {
  router.navigate('/search');
}

/** A screen that was opened by a link has no history, and goes to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
