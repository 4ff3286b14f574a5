import { StyleSheet } from 'react-native';

export const layoutStyles = StyleSheet.create({
  /** Takes the remaining space. */
  fill: { flex: 1 },
  /** Starts at its content's size, then takes a share of the remaining space. */
  grow: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  alignEnd: { marginLeft: 'auto' },
  centerText: { textAlign: 'center' },
});
