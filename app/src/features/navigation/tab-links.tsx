import { useGlobalSearchParams, usePathname, useRouter, useSegments } from 'expo-router';
import { createContext, use, useState, type PropsWithChildren, type ReactElement } from 'react';
import { tabs, type Tab } from './tabs';

export interface TabLink extends Tab {
  /** Where the user left it, so that a search is still there on return. */
  href: string;
  /** Also while a detail screen covers it. */
  isCurrent: boolean;
}

const TabLinks = createContext<TabLink[]>([]);

/** The router's own global href writes a parameter that was cleared as the text "undefined". */
function useCurrentHref(): string {
  const given = Object.entries(useGlobalSearchParams()).filter(
    (entry): entry is [string, string] => typeof entry[1] === 'string',
  );
  const query = new URLSearchParams(given).toString();
  return usePathname() + (query && `?${query}`);
}

export function TabLinksProvider({ children }: PropsWithChildren): ReactElement {
  const [, group, name = 'index']: string[] = useSegments();
  const href = useCurrentHref();
  const [visits, setVisits] = useState({ last: '', hrefs: {} as Record<string, string> });
  if (group === '(tabs)' && (visits.last !== name || visits.hrefs[name] !== href)) {
    setVisits({ last: name, hrefs: { ...visits.hrefs, [name]: href } });
  }
  const links = tabs.map((tab) => ({
    ...tab,
    href: visits.hrefs[tab.name] ?? (tab.name === 'index' ? '/' : `/${tab.name}`),
    isCurrent: tab.name === visits.last,
  }));
  return <TabLinks value={links}>{children}</TabLinks>;
}

export function useTabLinks(): TabLink[] {
  return use(TabLinks);
}

/** Goes to a tab, closing any detail screens above it. */
export function useOpenTab(): (name: string) => void {
  const router = useRouter();
  const links = useTabLinks();
  const [, group]: string[] = useSegments();
  return (name) => {
    const href = links.find((link) => link.name === name)?.href ?? '/';
    if (group === '(tabs)') router.navigate(href);
    else router.dismissTo(href);
  };
}
