import { router } from 'expo-router';

export function openEvent(eventId: string): void {
  router.push({ pathname: '/calendar/[eventId]', params: { eventId } });
}

/** With `connectionId`, the form reconnects that calendar. */
export function openConnectionForm(connectionId?: string): void {
  router.push({ pathname: '/settings/calendar/connect', params: connectionId ? { connectionId } : {} });
}

export function openCalendarSettings(): void {
  router.push('/settings/calendar');
}
