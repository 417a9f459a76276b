import {
  BottomTabBarHeightCallbackContext,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '@/components';
import type { TabEntry } from '@/features/featureDefinition';
import { useTabLayout } from '@/hooks/useTabLayout';
import { i18n } from '@/locales/i18n';
import { createStyles, sizes, spacing } from '@/theme';

import { renderScreenLayout } from './NavigationRoot';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { barTabs } = useTabLayout();
  return (
    <Tab.Navigator
      backBehavior="firstRoute"
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} tabs={barTabs} />}
    >
      {barTabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabEntry[] }) {
  const styles = useStyles();
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);

  function openTab(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => setTabBarHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={state.routes[state.index]?.name === tab.name}
          onPress={() => openTab(tab.name)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: TabEntry;
  isSelected: boolean;
  onPress(): void;
}

const getZero = () => 0;

function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, getLabel, useBadgeCount = getZero } = tab;
  const count = useBadgeCount();
  const label = getLabel(i18n.t);
  const color = isSelected ? 'primary' : 'secondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count > 0 ? t('tabWithBadge', { label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={icon} size={24} color={color} />
        {count > 0 && (
          <View style={styles.badge}>
            <CountBadge count={count} />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    // Without a zero basis, a long label gets the width that it needs on a narrow phone.
    flexGrow: 1,
    minWidth: '17%',
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  badge: { position: 'absolute', top: -spacing.xs, left: spacing.lg },
}));
