import AsyncStorage from '@react-native-async-storage/async-storage';
import { allFiles, eraseFiles } from './files';

/** All that the app has written outside the keychain, as one text. */
export async function storedText() {
  const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return [...values.flat(), ...allFiles().map((file) => file.textSync())].join('\n');
}

/** As on an iPhone, this leaves the keychain as it is. */
export function uninstall() {
  eraseFiles();
  return AsyncStorage.clear();
}
