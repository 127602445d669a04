import { isPostLink } from '@carehome/contract/postLinks';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { useTheme } from '../../contexts/ThemeContext';
import { inBackground } from '../../services/runtime/Background';
import type { FrameProps } from './IntranetPage';

const OWN_ADDRESS = 'about:blank';

function openOutside(address: string): void {
    if (isPostLink(address)) inBackground(Linking.openURL(address));
}

export function IntranetFrame({ title, page }: FrameProps) {
    const { colors } = useTheme();
    return (
        <WebView
            accessibilityLabel={title}
            source={{ html: page }}
            javaScriptEnabled={false}
            domStorageEnabled={false}
            cacheEnabled={false}
            // A preview would load the linked page.
            allowsLinkPreview={false}
            // The page has the system's text size worked in.
            textZoom={100}
            // The library hands any address outside this list to the system, whatever its scheme.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={({ url }) => url === OWN_ADDRESS}
            onOpenWindow={({ nativeEvent }) => openOutside(nativeEvent.targetUrl)}
            style={{ backgroundColor: colors.page }}
        />
    );
}
