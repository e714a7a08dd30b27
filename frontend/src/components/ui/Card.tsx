import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { Divider, type LayoutProps, Stack } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';
import { IsInListCardContext } from './useSurfaceColor';

export function Card({ style, ...props }: LayoutProps): ReactElement {
  return <Stack style={[styles.card, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  return <Touchable style={[styles.card, styles.touchable, style]} {...props} />;
}

/** A darker panel inside a card or a sheet. */
export function Inset({ style, ...props }: LayoutProps): ReactElement {
  return <Stack style={[styles.inset, style]} {...props} />;
}

/** A card of rows with dividers between them. For a long list use List. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, styles.list]}>
      <IsInListCardContext value>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </IsInListCardContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  touchable: { gap: spacing.md },
  inset: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.background },
  list: { paddingVertical: spacing.xxs, overflow: 'hidden' },
});
