import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import type { Href } from 'expo-router';

const paths = { project: '/projects/[id]', company: '/companies/[id]', contact: '/contacts/[id]' };

export function linkTo(kind: TargetType | 'contact', id: string): Href {
  return { pathname: paths[kind], params: { id } };
}
