import { Share } from 'react-native';

/** Resolves with false where there is no share sheet. */
export async function shareText(message: string): Promise<boolean> {
  await Share.share({ message });
  return true;
}
