import { StyleSheet } from 'react-native';

export const layoutStyles = StyleSheet.create({
  /** Takes the remaining space. */
  fill: { flex: 1, minWidth: 0 },
  /** Starts at its content's size. With `flexShrink`, Yoga would squeeze it instead of wrapping. */
  grow: { flexGrow: 1, maxWidth: '100%' },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  alignEnd: { marginLeft: 'auto' },
  centerText: { textAlign: 'center' },
});
