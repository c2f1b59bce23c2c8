import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HomeHeader } from '@/components/shell/HomeHeader';
import { TabScene } from '@/components/shell/TabScene';
import { Screen } from '@/components/ui/Screen';

export default function HomeLayout(): ReactNode {
  return (
    <Screen>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: 'top', sceneStyle: styles.scene }}
        screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
        tabBar={({ state, navigation }) => (
          <HomeHeader
            selectedRouteName={state.routeNames[state.index] ?? 'index'}
            onSelectRoute={(routeName) => navigation.navigate(routeName)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ scene: { backgroundColor: 'transparent' } });
