import { Screen } from '@/components';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';
import { useRefreshAll } from '@/hooks/useRefreshAll';

import { HomeHeader } from './components/HomeHeader';
import { QuickActions } from './components/QuickActions';
import { TodoSection } from './components/TodoSection';

export function HomeScreen() {
  const sections = useFeatureEntries('homeSections');
  const refreshAll = useRefreshAll();
  return (
    <Screen header={<HomeHeader />} onRefresh={refreshAll}>
      {sections.map(({ id, component: HomeSection }) => (
        <HomeSection key={id} />
      ))}
      <TodoSection />
      <QuickActions />
    </Screen>
  );
}
