import { calendarDateOf } from '@leads/contract/dates/calendar';
import { focusManager } from '@tanstack/react-query';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';

function watchDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function check(): void {
    clearTimeout(timer);
    timer = setTimeout(check, startOfTomorrow().getTime() - Date.now());
    onChange();
  }
  check();
  // Timers stand still while a device sleeps.
  const stop = focusManager.subscribe(check);
  return () => {
    stop();
    clearTimeout(timer);
  };
}

/** The device's calendar date. A screen left open overnight must not go on saying "tomorrow". */
export function useToday(): string {
  return useSyncExternalStore(watchDate, () => calendarDateOf(new Date()));
}
