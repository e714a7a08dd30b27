import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';

const STROKE_WIDTH = 4;

/** Four corners around `children`. It shrinks on a short screen. */
export function Viewfinder({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      <View
        style={[styles.corner, styles.top, styles.left, { borderTopLeftRadius: radii.sheet }]}
      />
      <View
        style={[styles.corner, styles.top, styles.right, { borderTopRightRadius: radii.sheet }]}
      />
      <View
        style={[styles.corner, styles.bottom, styles.left, { borderBottomLeftRadius: radii.sheet }]}
      />
      <View
        style={[
          styles.corner,
          styles.bottom,
          styles.right,
          { borderBottomRightRadius: radii.sheet },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 280,
    maxWidth: '90%',
    height: 176,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: { position: 'absolute', width: 38, height: 38, borderColor: colors.accent },
  top: { top: 0, borderTopWidth: STROKE_WIDTH },
  bottom: { bottom: 0, borderBottomWidth: STROKE_WIDTH },
  left: { left: 0, borderLeftWidth: STROKE_WIDTH },
  right: { right: 0, borderRightWidth: STROKE_WIDTH },
});
