import type { ReactNode } from 'react';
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
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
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
