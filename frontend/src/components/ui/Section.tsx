import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, spacing } from '../../constants/theme';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  titleColor?: ColorName;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, titleColor, trailing, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm" style={styles.section}>
      <Row justify="space-between">
        <Text variant="label" color={titleColor} role="heading">
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.xs } });
