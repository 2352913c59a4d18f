import { Linking, Platform } from 'react-native';
import type { LinkService } from '../LinkService';

let urlListener: ((url: string) => void) | undefined;

export const nativeLinks: LinkService = {
  getPlatform: () => (Platform.OS === 'ios' ? 'ios' : 'android'),
  openUrl: url => Linking.openURL(url),
  onIncomingUrl(listener) {
    urlListener = listener;
    Linking.addEventListener('url', event => listener(event.url));
  },
};

/**
 * A link that creates an activity or scene causes no `url` event, even in a running process, so
 * call this for each one. iOS provides `sceneUrl`; Android has the link in the activity's intent.
 */
export async function reportLaunchUrl(sceneUrl?: string): Promise<void> {
  const url = sceneUrl ?? (await Linking.getInitialURL());
  if (url) {
    urlListener?.(url);
  }
}
