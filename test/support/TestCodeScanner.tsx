import { View } from 'react-native';

/** A test operates it with `fireEvent(screen.getByTestId('camera'), 'scan', text)`. */
export function TestCodeScanner(props) {
  return <View testID="camera" {...props} />;
}
