import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../ui/theme';

export interface FormProps {
  onSubmit: () => void;
  children: ReactNode;
}

export function Form({ children }: FormProps): ReactElement {
  return <View style={{ gap: space.lg }}>{children}</View>;
}
