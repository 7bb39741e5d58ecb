import type { Href } from 'expo-router';

const paths = {
  project: '/projects/[id]',
  company: '/companies/[id]',
  brief: '/companies/[id]/brief',
  contact: '/contacts/[id]',
  search: '/searches/[id]',
};

export function linkTo(kind: keyof typeof paths, id: string): Href {
  return { pathname: paths[kind], params: { id } };
}
