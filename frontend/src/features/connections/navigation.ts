import { router } from 'expo-router';

import type { Venue } from '@/services/api/generated';

export function openVenues(): void {
  router.push('/connections/venues');
}

export function openVenueSetup(venue: Venue): void {
  router.push({ params: { venue }, pathname: '/connections/setup/[venue]' });
}

export function openConnection(id: string): void {
  router.push({ params: { id }, pathname: '/connections/[id]' });
}

export function openImport(connectionId?: string): void {
  router.push({ params: { connectionId }, pathname: '/import' });
}
