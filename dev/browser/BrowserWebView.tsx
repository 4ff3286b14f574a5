import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { WebViewMessageEvent, WebViewProps } from 'react-native-webview';

type LoadEndEvent = Parameters<NonNullable<WebViewProps['onLoadEnd']>>[0];

const VIEWPORT_WIDTH_PATTERN = /<meta name="viewport" content="[^"]*\bwidth=(\d+)/;
// A phone's scrollbars take no width from the page.
const HIDDEN_SCROLLBAR_STYLE = '<style>html { scrollbar-width: none }</style>';

/** An iframe that, like a phone's web view, scales HTML with a fixed viewport width to fit. */
export function BrowserWebView({
  source,
  style,
  containerStyle,
  scrollEnabled = true,
  onMessage,
  onLoadEnd,
}: WebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [viewWidth, setViewWidth] = useState(0);

  const uri = source && 'uri' in source ? source.uri : undefined;
  const html = source && 'html' in source ? source.html : undefined;
  const viewportWidth = html?.match(VIEWPORT_WIDTH_PATTERN)?.[1];
  const scale = viewportWidth && viewWidth > 0 ? viewWidth / Number(viewportWidth) : 1;

  useEffect(() => {
    function forwardMessage(event: MessageEvent<string>): void {
      if (event.source !== frameRef.current?.contentWindow) return;
      onMessage?.({ nativeEvent: { data: event.data, url: uri } } as WebViewMessageEvent);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage, uri]);

  return (
    <View
      style={[{ flex: 1, overflow: 'hidden' }, containerStyle, style]}
      onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}
    >
      <iframe
        ref={frameRef}
        title="Web view"
        src={uri}
        srcDoc={html && html + HIDDEN_SCROLLBAR_STYLE}
        inert={!scrollEnabled}
        onLoad={() => onLoadEnd?.({ nativeEvent: { url: uri ?? 'about:blank' } } as LoadEndEvent)}
        style={{
          position: 'absolute',
          width: `${100 / scale}%`,
          height: `${100 / scale}%`,
          border: 0,
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
        }}
      />
    </View>
  );
}
