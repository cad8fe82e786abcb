import { useState } from 'react';
import { View } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import { isExternalUrl } from '../../../utils/links';
import { useMailDocument, type MailFrameProps } from './useMailDocument';

const DOCUMENT_URL = 'about:blank';
const INITIAL_HEIGHT = 200;
/** A WebView's memory grows with its height. A longer message scrolls inside the frame. */
const MAX_HEIGHT = 12_000;

// With JavaScript off, only a scroll event reports the content's height. The document overflows
// the initial frame and snaps to an offset of 2 px, which sends that event without a touch.
// Where the engine does not snap, the user's first drag sends it. No event reports a
// smaller height, so an unfolded quotation stays unfolded.
const FRAME_STYLES = `
  html { scroll-snap-type: y proximity; padding-top: 2px !important; }
  body { min-height: ${INITIAL_HEIGHT}px !important; }
  body::before { content: ''; display: block; height: 1px; scroll-snap-align: start; }
  .quoted-text[open] > summary { display: none; }
`;

/** Shows HTML mail without scripts. The frame grows to its content, so that the screen scrolls it. */
export function MailFrame({ label, onOpenLink, ...content }: MailFrameProps) {
  const [contentHeight, setContentHeight] = useState<number | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const mailDocument = useMailDocument(content, FRAME_STYLES);

  function handleNavigationRequest({ url }: { url: string }): boolean {
    if (url.startsWith(DOCUMENT_URL)) return true;
    onOpenLink(url);
    return false;
  }

  const handleScroll: WebViewProps['onScroll'] = ({ nativeEvent }) => {
    const { contentSize, layoutMeasurement } = nativeEvent;
    if (contentSize.width === 0) return;
    // A pinch scales both dimensions, so dividing by it gives the height at the fitted width.
    const zoom = contentSize.width / layoutMeasurement.width;
    const fittedHeight = Math.round(contentSize.height / zoom);
    if (fittedHeight > (contentHeight ?? 0) + 1) setContentHeight(fittedHeight);
  };

  return (
    <View
      testID="mail-frame"
      style={{ height: Math.min(contentHeight ?? INITIAL_HEIGHT, MAX_HEIGHT) }}
    >
      <WebView
        key={reloadCount}
        source={{ html: mailDocument }}
        accessibilityLabel={label}
        javaScriptEnabled={false}
        domStorageEnabled={false}
        incognito
        allowsLinkPreview={false}
        bounces={false}
        overScrollMode="never"
        nestedScrollEnabled={contentHeight === null || contentHeight > MAX_HEIGHT}
        // The library passes a URL outside this list to the system, whatever its scheme.
        originWhitelist={['*']}
        // Links with a target then reach onShouldStartLoadWithRequest on Android too.
        setSupportMultipleWindows={false}
        onShouldStartLoadWithRequest={handleNavigationRequest}
        // Android follows a link that the handler above has not refused within 250 ms.
        onNavigationStateChange={({ url }) => {
          if (isExternalUrl(url)) setReloadCount(reloadCount + 1);
        }}
        onScroll={handleScroll}
      />
    </View>
  );
}
