import { Linking, Platform } from 'react-native';
import type { LinkService } from '../LinkService';

export const nativeLinks: LinkService = {
  getPlatform: () => (Platform.OS === 'ios' ? 'ios' : 'android'),
  openUrl: url => Linking.openURL(url),
  async onIncomingUrl(listener) {
    Linking.addEventListener('url', event => listener(event.url));
    const launchUrl = await Linking.getInitialURL();
    if (launchUrl) {
      listener(launchUrl);
    }
  },
};
