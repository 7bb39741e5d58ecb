import type { Href } from 'expo-router';

/** Somewhere to open the viewer. Without a page, that is the first hit, or else the first page. */
export interface Place {
  documentId: string;
  page?: number;
  query?: string;
}

export function viewerHref({ documentId, page, query }: Place): Href {
  const params = { id: documentId, ...(page && { page }), ...(query && { q: query }) };
  return { pathname: '/documents/[id]', params };
}

export function documentsHref(projectId: string, query?: string): Href {
  const params = { id: projectId, ...(query && { q: query }) };
  return { pathname: '/projects/[id]/documents', params };
}

export function parsePage(text = ''): number | undefined {
  return /^0*[1-9]\d{0,8}$/.test(text.trim()) ? Number(text) : undefined;
}

/** The viewer that stands beside a list, on the desktop. */
export interface ViewerBeside {
  documentId: string;
  page: number | undefined;
  open(place: Place): void;
}

/** A row's props: it moves the viewer beside it if there is one, and otherwise links to one. */
export function opens(
  place: Place,
  beside: ViewerBeside | undefined,
): { href: Href } | { onPress: () => void } {
  return beside ? { onPress: () => beside.open(place) } : { href: viewerHref(place) };
}
