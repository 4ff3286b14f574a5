import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebViewMessageEvent } from 'react-native-webview';

import { Button } from '@/components/Button';
import { LoadingState } from '@/components/feedback/LoadingState';
import { BottomBar } from '@/components/layout/BottomBar';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { useServices } from '@/services/ServicesContext';
import { TimeoutError } from '@/services/timeout';

import { STORE_TIMEOUT_MS } from '../hooks/useSubscriptionActions';

interface CheckoutViewProps {
  url: string;
  onFinish: () => void;
  onCancel: () => void;
  onFail: (error: unknown) => void;
}

/** Shows the checkout page, which can only signal that it finished or was cancelled. */
export function CheckoutView({ url, onFinish, onCancel, onFail }: CheckoutViewProps): ReactNode {
  const { WebView } = useServices().views;
  const [isLoaded, setIsLoaded] = useState(false);
  const { origin } = new URL(url);

  const handleTimeout = useEffectEvent(() => onFail(new TimeoutError(STORE_TIMEOUT_MS)));
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => handleTimeout(), STORE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    if (nativeEvent.data === 'finished') onFinish();
    if (nativeEvent.data === 'cancelled') onCancel();
  }

  return (
    <>
      <View style={layoutStyles.fill}>
        <WebView
          aria-label="Checkout"
          source={{ uri: url }}
          // A URL outside the whitelist would open in the system browser, bypassing the handler.
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={(request) =>
            request.url === 'about:blank' || request.url.startsWith(`${origin}/`)
          }
          // With a handler, a link that targets a new window opens nothing.
          onOpenWindow={() => {}}
          onMessage={handleMessage}
          onLoadEnd={() => setIsLoaded(true)}
          onError={({ nativeEvent }) => onFail(nativeEvent)}
          onHttpError={({ nativeEvent }) => onFail(nativeEvent)}
          style={layoutStyles.fill}
        />
        {!isLoaded && (
          <View style={StyleSheet.absoluteFill}>
            <LoadingState />
          </View>
        )}
      </View>
      <BottomBar>
        <Button label="Cancel purchase" variant="ghost" tone="premium" onPress={onCancel} />
      </BottomBar>
    </>
  );
}
