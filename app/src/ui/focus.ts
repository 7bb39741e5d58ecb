import type { Ref } from 'react';
import type { View } from 'react-native';

/** Only the web has a keyboard focus to move. */
export const useBorrowedFocus: (subject: string) => Ref<View> = () => null;
