import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, ListRow, Row, Text } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { MemberDetails } from './MemberDetails';
import {
  countMembers,
  STATUS_STYLES,
  type MemberStatus,
  type TeamMember,
} from './team';

const BADGE_ORDER: MemberStatus[] = [
  'on_site',
  'travelling',
  'off_site',
  'stale',
  'unlocated',
];

interface TeamPanelProps {
  members: TeamMember[];
  selectedMember: TeamMember | undefined;
  nowMs: number;
}

/** The sheet under the map: the counts, and the selected person. */
export function TeamPanel({ members, selectedMember, nowMs }: TeamPanelProps) {
  const { t } = useTranslation('tracking');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panelStyle = [
    styles.panel,
    { paddingBottom: insets.bottom + spacing.md },
  ];

  if (members.length === 0) {
    return (
      <View style={panelStyle}>
        <ListRow
          icon="navigation"
          tone="primary"
          title={t('liveMap.emptyTitle')}
          subtitle={t('liveMap.emptyMessage')}
        />
      </View>
    );
  }

  return (
    <View style={panelStyle}>
      <Row gap="sm" canWrap>
        {BADGE_ORDER.map((status) => {
          const count = countMembers(members, status);
          return (
            count > 0 && (
              <Badge
                key={status}
                label={t(`liveMap.counts.${status}`, { count })}
                {...STATUS_STYLES[status]}
              />
            )
          );
        })}
      </Row>
      <View aria-live="polite">
        {selectedMember ? (
          <MemberDetails member={selectedMember} nowMs={nowMs} />
        ) : (
          <Text color="secondary" style={styles.hint}>
            {t('liveMap.hint')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    gap: spacing.xs,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
  hint: { paddingTop: spacing.sm },
}));
