import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

const DOCUMENT = /^[^?#]*\.(pdf|pptx?|docx?|xlsx?|key)([?#]|$)/i;

/** Android's web view can't draw documents: open those with `links.open`. */
export const canShowPage = (url) => Platform.OS !== 'android' || !DOCUMENT.test(url);

export default function WebPage({ url, title, onLoad, onError }) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ uri: url }}
      originWhitelist={['https://*', 'about:*']}
      allowsBackForwardNavigationGestures
      allowsFullscreenVideo
      startInLoadingState
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
    />
  );
}
