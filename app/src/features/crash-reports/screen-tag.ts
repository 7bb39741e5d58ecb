import { useSegments } from 'expo-router';
import { useLayoutEffect } from 'react';
import { crashReporter } from '../../platform/crash-reporter';

/** Tags reports with the route's template, never its address, which holds ids and search words. */
export function useScreenTag(): void {
  const segments: string[] = useSegments();
  const template = `/${segments.filter((segment) => !segment.startsWith('(')).join('/')}`;
  useLayoutEffect(() => crashReporter.setScreen(template), [template]);
}

/** A component of its own, so that navigating does not render the whole app again. */
export function ScreenTag(): null {
  useScreenTag();
  return null;
}
