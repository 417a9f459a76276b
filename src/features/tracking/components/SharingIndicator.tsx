import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconText, Row, Text, Touchable } from '@/components';
import { sizes, spacing } from '@/theme';

import { useSharingStatus } from '../hooks/useSharingStatus';
import { useShiftTracking } from '../hooks/useShiftTracking';
import { useTracker } from '../hooks/useTracker';
import type { TrackedShift } from '../tracker/trackingState';

interface SharingIndicatorProps {
  shift: TrackedShift;
  /** For a solid or gradient background. */
  isOnSolid?: boolean;
}

export function SharingIndicator({
  shift,
  isOnSolid = false,
}: SharingIndicatorProps) {
  const { t } = useTranslation('tracking');
  const status = useSharingStatus(shift.id);
  const tracker = useTracker();
  const { startTracking } = useShiftTracking();

  if (status === 'active') {
    return (
      <IconText icon="navigation" color={isOnSolid ? 'onSolid' : 'success'}>
        {t('sharing.active')}
      </IconText>
    );
  }

  return (
    <Row justify="space-between" canWrap>
      <IconText icon="slash" color={isOnSolid ? 'onSolid' : 'warning'}>
        {t('sharing.off')}
      </IconText>
      <Touchable
        aria-label={t('sharing.turnOnLabel')}
        style={styles.action}
        onPress={() =>
          status === 'off'
            ? startTracking(shift)
            : tracker.permissionNeeded.emit()
        }
      >
        <Text
          weight="semibold"
          color={isOnSolid ? 'onSolid' : 'primary'}
          style={styles.actionLabel}
        >
          {t('sharing.turnOn')}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the row as high as its text.
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
