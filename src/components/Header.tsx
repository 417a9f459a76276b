import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** IconButtons or a Badge. */
  actions?: ReactNode;
}

/** The large title of a top-level screen. It gains a back button when opened on the stack. */
export function TabHeader({ title, subtitle, actions }: HeaderProps) {
  const navigation = useNavigation();
  if (navigation.getState()?.type === 'stack' && navigation.canGoBack()) {
    return <StackHeader title={title} subtitle={subtitle} actions={actions} />;
  }
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** Replaces navigation.goBack. */
  onBack?: () => void;
}

export function StackHeader({
  title,
  subtitle,
  actions,
  onBack,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, styles.stackHeader]}>
      <IconButton
        icon="arrow-left"
        label={t('actions.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="section"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 60,
    paddingVertical: spacing.sm,
    paddingRight: spacing.gutter,
  },
  tabHeader: { paddingLeft: spacing.gutter },
  stackHeader: { paddingLeft: spacing.sm },
  titles: { flex: 1 },
});
