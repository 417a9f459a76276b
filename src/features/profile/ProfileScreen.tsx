import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  ListRow,
  Screen,
  Section,
  SegmentedControl,
  StackHeader,
} from '@/components';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { useCurrentUser } from '@/hooks/useSession';
import { useThemePreference } from '@/hooks/useThemePreference';
import type { ScreenProps } from '@/navigation/routes';
import type { ThemePreference } from '@/theme';

import { AccountDeletion } from './components/AccountDeletion';
import { PrivacyRow } from './components/MoreRows';
import { PersonSummary } from './components/PersonSummary';
import { SignOutEverywhereRow, SignOutRow } from './components/SignOutRows';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const profileRows = useFeatureEntries('profileRows');
  const [themePreference, setThemePreference] = useThemePreference();
  const refreshAll = useRefreshAll();

  return (
    <Screen header={<StackHeader title={t('title')} />} onRefresh={refreshAll}>
      <PersonSummary person={user} />
      <Section title={t('sections.settings')} variant="overline">
        <ListGroup>
          <ListRow
            icon="user"
            title={t('details.title')}
            subtitle={user.email}
            onPress={() => navigation.navigate('PersonalDetails')}
          />
          <ListRow
            icon="lock"
            tone="violet"
            title={t('password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          {profileRows.map(({ id, component: FeatureRow }) => (
            <FeatureRow key={id} />
          ))}
          <PrivacyRow />
        </ListGroup>
      </Section>
      <Section title={t('sections.appearance')} variant="overline">
        <SegmentedControl
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`themes.${value}`),
          }))}
          value={themePreference}
          onChange={setThemePreference}
        />
      </Section>
      <Section title={t('sections.account')} variant="overline">
        <ListGroup>
          <SignOutRow />
          <SignOutEverywhereRow />
        </ListGroup>
        <AccountDeletion />
      </Section>
    </Screen>
  );
}
