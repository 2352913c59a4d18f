import type { LinkService } from '../../src/services/LinkService';
import type { FakeDevice } from './FakeDevice';

export function createFakeLinks(device: FakeDevice): LinkService {
  return {
    getPlatform: () => device.state.platform,
    async openUrl(url) {
      if (!device.state.canOpenLinks) {
        throw new Error(`No app handles url ${url}.`);
      }
      device.updateState({ lastOpenedUrl: url });
    },
    onIncomingUrl(listener) {
      if (device.state.incomingLink) {
        listener(device.state.incomingLink.url);
      }
      device.observeField('incomingLink', link => link && listener(link.url));
    },
  };
}
