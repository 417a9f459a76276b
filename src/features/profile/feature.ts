import type { FeatureDefinition } from '@/features/featureDefinition';

import { ChangePasswordScreen } from './ChangePasswordScreen';
import { PrivacyRow, ProfileRow } from './components/MoreRows';
import { PersonalDetailsScreen } from './PersonalDetailsScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileFeature: FeatureDefinition = {
  screens: [
    { name: 'Profile', component: ProfileScreen },
    { name: 'PersonalDetails', component: PersonalDetailsScreen },
    { name: 'ChangePassword', component: ChangePasswordScreen },
    { name: 'Privacy', component: PrivacyScreen },
  ],
  moreRows: [
    { id: 'profile', group: 'account', order: 0, component: ProfileRow },
    { id: 'privacy', group: 'account', order: 30, component: PrivacyRow },
  ],
};
