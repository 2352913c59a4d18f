import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from '../ClipboardService';

export const nativeClipboard: ClipboardService = {
  readText: () => Clipboard.getString(),
  writeText: text => Clipboard.setString(text),
};
