import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '~/widget/tab-bar';

import { inScreenSlot } from '../ScreenSlot';

export function TabScreens(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={inScreenSlot}
      screenOptions={{ headerShown: false }}
    />
  );
}
