import AsyncStorage from '@react-native-async-storage/async-storage';

/** All that the app has written outside the keychain, as one text. */
export async function storedText() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}

/** As on an iPhone, this leaves the keychain as it is. */
export function uninstall() {
  return AsyncStorage.clear();
}
