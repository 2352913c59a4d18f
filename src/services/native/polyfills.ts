import 'intl-pluralrules';
import 'react-native-get-random-values';

declare const Event: new (type: string) => object;

// partysocket constructs a MessageEvent for each frame, and React Native has no such global.
if (!('MessageEvent' in globalThis)) {
  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, init: { data: unknown }) {
      super(type);
      this.data = init.data;
    }
  }
  Object.assign(globalThis, { MessageEvent });
}
