import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/ServicesContext';

interface DocumentHtmlViewProps {
  html: string;
  label: string;
  isInteractive: boolean;
}

/** Shows the same HTML that prints, with JavaScript and navigation off. */
export function DocumentHtmlView({ html, label, isInteractive }: DocumentHtmlViewProps): ReactNode {
  const { WebView } = useServices().views;
  // The system can kill a web view's process to free memory, which leaves the view blank.
  const [mountCount, setMountCount] = useState(0);
  const remountView = (): void => setMountCount(mountCount + 1);
  return (
    <WebView
      key={mountCount}
      aria-label={label}
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onContentProcessDidTerminate={remountView}
      onRenderProcessGone={remountView}
      allowsLinkPreview={false}
      textZoom={100}
      scrollEnabled={isInteractive}
      setBuiltInZoomControls={isInteractive}
      setDisplayZoomControls={false}
      showsVerticalScrollIndicator={isInteractive}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { flex: 1, backgroundColor: 'transparent' } });
