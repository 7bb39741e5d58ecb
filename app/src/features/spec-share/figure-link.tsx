import type { Figure } from '@leads/contract/spec-share/routes';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable, type TouchableProps } from '../../ui/touchable';

export function linkToFigure(companyId: string, figure: Figure): Href {
  return { pathname: '/companies/[id]/spec-share', params: { id: companyId, ...figure } };
}

interface Props extends Pick<TouchableProps, 'style' | 'children'> {
  href: Href;
  /** What a screen reader says. */
  label: string;
  count: number;
}

/** A count that opens its projects, if it has any. */
export function FigureLink({ href, label, count, ...rest }: Props): ReactElement {
  if (count === 0) return <View accessible role="img" aria-label={label} {...rest} />;
  return <Touchable href={href} aria-label={label} {...rest} />;
}
