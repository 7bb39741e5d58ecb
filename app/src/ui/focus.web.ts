import { useEffect, useRef, type Ref } from 'react';

/** Moves the focus to a panel whenever its subject changes, and back when the panel closes. */
export function useBorrowedFocus(subject: string): Ref<HTMLElement> {
  const panel = useRef<HTMLElement>(null);
  const lender = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!panel.current?.contains(document.activeElement)) {
      lender.current = document.activeElement as HTMLElement | null;
    }
    panel.current?.focus();
  }, [subject]);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) lender.current?.focus({ preventScroll: true });
    },
    [],
  );
  return panel;
}
