import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

// React Native for Web supports `box-none` only through StyleSheet.create.
const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });

/** Lays out controls over the map. Touches between them reach the map. */
export function Overlay({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.overlay, style]} />;
}
