import * as Linking from 'expo-linking';
import { Share } from 'react-native';

export interface ShareService {
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  /** Resolves to false when the user dismisses the sheet, which only iOS reports. */
  openShareSheet(text: string): Promise<boolean>;
}

export const deviceShareService: ShareService = {
  canOpenUrl: (url) => Linking.canOpenURL(url),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openShareSheet: async (text) => (await Share.share({ message: text })).action === Share.sharedAction,
};
