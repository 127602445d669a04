import { View } from 'react-native';

/** Plays nothing. A test reads the `source` that a phone's player would get. */
export const useVideoPlayer = (source) => ({ source });
export const VideoView = ({ player }) => <View testID="video" source={player.source} />;
