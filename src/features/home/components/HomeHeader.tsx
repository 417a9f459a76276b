import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, Stack, Text } from '@/components';
import { formatDate, getFirstName, getInitials, toIsoDate } from '@/formatting';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';
import { useNow } from '@/hooks/useNow';
import { useCurrentUser, useHasPermission } from '@/hooks/useSession';
import { createStyles, radius, spacing } from '@/theme';

export function HomeHeader() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { name, agencyName } = useCurrentUser();
  const actions = useFeatureEntries('homeHeaderActions');
  const today = toIsoDate(useNow());
  // The dashboard's counts are today's, so their heading is the date.
  const title = useHasPermission('dashboard.view')
    ? formatDate(today, 'long')
    : t('greeting', { name: getFirstName(name) });
  const [agencyInitial] = getInitials(agencyName);

  return (
    <Row style={styles.header}>
      <View aria-hidden style={styles.agencyMark}>
        <Text variant="section" color="onSolid" allowFontScaling={false}>
          {agencyInitial}
        </Text>
      </View>
      <Stack gap="none" isFlexible>
        <Text
          variant="caption"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {agencyName}
        </Text>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      </Stack>
      {actions.map(({ id, component: Action }) => (
        <Action key={id} />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
  },
  agencyMark: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.tones.primary.solid,
  },
  title: { fontSize: 22, lineHeight: 28 },
}));
