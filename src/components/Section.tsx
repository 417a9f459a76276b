import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

export interface SectionHeaderProps {
  title: string;
  /** `overline` is the small heading of a group of settings or links. */
  variant?: 'section' | 'overline';
  /** Secondary text at the end of the line, such as a total. */
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'requiresConnection'>;
}

export function SectionHeader({
  title,
  variant = 'section',
  detail,
  action,
}: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={variant}
        color={variant === 'overline' ? 'secondary' : 'default'}
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="label" weight="medium" color="secondary">
          {detail}
        </Text>
      ) : null}
      {action && (
        <Button variant="text" size="small" style={styles.action} {...action} />
      )}
    </View>
  );
}

export function Section({
  children,
  ...header
}: SectionHeaderProps & { children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // With the gap of Screen, this margin puts 24 points between sections.
  section: { gap: spacing.md, marginTop: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The touch target extends past the line without making the header taller.
  action: { marginVertical: -10 },
});
