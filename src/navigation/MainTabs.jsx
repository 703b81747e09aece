import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components';
import { renderScreenLayout } from './renderScreenLayout';
import { tabRoutes } from './routeGroups';

const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };
const renderTabBar = (props) => <TabBar {...props} />;

export default function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
    >
      {tabRoutes.map(({ name, getComponent, tab }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} options={tab} />
      ))}
    </Tabs.Navigator>
  );
}
