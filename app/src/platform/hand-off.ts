import { Linking, type PressableProps } from 'react-native';

/** Props that make a pressable open `url` in the dialer, the mail app or the browser. */
export function handOffTo(
  url: string,
  onFailure: () => void,
): Pick<PressableProps, 'role' | 'onPress'> {
  return { role: 'link', onPress: () => void Linking.openURL(url).catch(onFailure) };
}
