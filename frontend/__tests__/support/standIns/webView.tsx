import { View } from 'react-native';

/** Draws nothing. A test reads the props that a phone's web view would get. */
export const WebView = (props) => <View testID="web-view" {...props} />;
