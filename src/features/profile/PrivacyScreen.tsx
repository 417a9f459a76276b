import { useTranslation } from 'react-i18next';

import {
  Card,
  IconText,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Section,
  Stack,
  StackHeader,
  Text,
  type IconName,
} from '@/components';
import { useCanOpenScreen } from '@/hooks/useCanOpenScreen';
import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import type { Tone } from '@/theme';

import { AccountDeletion } from './components/AccountDeletion';

const OTHER_DATA_CATEGORIES = [
  { category: 'clockEvents', icon: 'clock', tone: 'warning' },
  { category: 'pay', icon: 'credit-card', tone: 'warning' },
  { category: 'account', icon: 'file-text', tone: 'primary' },
  { category: 'diagnostics', icon: 'activity', tone: 'neutral' },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation('profile');
  const { agencyName, faceState } = useCurrentUser();
  const hasLocationHistory = useCanOpenScreen('LocationHistory');

  return (
    <Screen header={<StackHeader title={t('privacy.title')} />}>
      <Text color="secondary">{t('privacy.introduction', { agencyName })}</Text>
      <DataCard
        icon="smile"
        tone="violet"
        title={t('privacy.face.title')}
        message={t(`privacy.face.${faceState}`)}
        retention={
          faceState === 'enrolled' ? t('privacy.face.retention') : undefined
        }
      />
      <DataCard
        icon="map-pin"
        tone="success"
        title={t('privacy.location.title')}
        message={t('privacy.location.message')}
        retention={t('privacy.location.retention')}
      />
      {hasLocationHistory && (
        <ListGroup>
          <ListRow
            icon="map"
            tone="success"
            title={t('privacy.location.history')}
            onPress={() => navigation.navigate('LocationHistory')}
          />
        </ListGroup>
      )}
      {OTHER_DATA_CATEGORIES.map(({ category, icon, tone }) => (
        <DataCard
          key={category}
          icon={icon}
          tone={tone}
          title={t(`privacy.${category}.title`)}
          message={t(`privacy.${category}.message`)}
          retention={t(`privacy.${category}.retention`)}
        />
      ))}
      <Section title={t('sections.account')} variant="overline">
        <AccountDeletion />
      </Section>
    </Screen>
  );
}

interface DataCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  retention?: string;
}

function DataCard({ icon, tone, title, message, retention }: DataCardProps) {
  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Stack gap="xs" isFlexible>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
          {retention !== undefined && (
            <IconText icon="calendar" variant="detail" weight="medium">
              {retention}
            </IconText>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
