import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { copyText } from './clipboard';
import { readErrors } from './errorLog';

/** Copies the errors that were kept, under the versions needed to make sense of them. False if it could not. */
export async function copyErrorReport(): Promise<boolean> {
  const versions = `${Constants.expoConfig?.slug} ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;
  return copyText([versions, ...(await readErrors())].join('\n\n')).catch(() => false);
}
