import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/app/useIsCompact';
import { Columns, Row } from './Layout';

interface ButtonRowProps {
  weights?: number[];
  children: ReactNode;
}

/** Buttons in Columns. On a compact screen their labels set their widths, and they wrap. */
export function ButtonRow({ weights, children }: ButtonRowProps): ReactElement {
  if (!useIsCompact()) return <Columns weights={weights}>{children}</Columns>;
  return (
    <Row gap="sm" isWrapping>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
