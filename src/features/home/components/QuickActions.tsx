import { useTranslation } from 'react-i18next';

import { QuickAction, Row, Section } from '@/components';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';

const MAX_ACTION_COUNT = 4;

export function QuickActions() {
  const { t, i18n } = useTranslation('home');
  const actions = useFeatureEntries('quickActions').slice(0, MAX_ACTION_COUNT);
  if (actions.length === 0) return null;
  return (
    <Section title={t('quickActions')}>
      <Row canWrap>
        {actions.map(({ id, icon, tone, getLabel, onPress }) => (
          <QuickAction
            key={id}
            icon={icon}
            tone={tone}
            label={getLabel(i18n.t)}
            onPress={onPress}
          />
        ))}
      </Row>
    </Section>
  );
}
