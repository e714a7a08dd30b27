import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ResumeBanner } from '../components/workouts/ResumeBanner';
import { FeedScreen } from '../screens/community/FeedScreen';
import { MarketScreen } from '../screens/market/MarketScreen';
import { TodayScreen } from '../screens/meals/TodayScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { TrainScreen } from '../screens/workouts/TrainScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <ResumeBanner />
          <TabBar {...props} />
        </>
      )}
    >
      <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
      <Tabs.Screen name="Scan" getComponent={() => ScanScreen} />
      <Tabs.Screen name="Train" getComponent={() => TrainScreen} />
      <Tabs.Screen name="Feed" getComponent={() => FeedScreen} />
      <Tabs.Screen name="Market" getComponent={() => MarketScreen} />
    </Tabs.Navigator>
  );
}
