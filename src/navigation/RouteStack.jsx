import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { renderScreenLayout } from './renderScreenLayout';

const Stack = createStackNavigator();

export default function RouteStack({ routes }) {
  const isStill = useReducedMotion();
  const options = { headerShown: false, cardStyle: styles.card, ...(isStill && STILL) };
  return (
    <Stack.Navigator screenOptions={options} screenLayout={renderScreenLayout}>
      {routes.map(({ name, getComponent, options: routeOptions }) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} options={routeOptions} />
      ))}
    </Stack.Navigator>
  );
}

const STILL = { animation: 'none' };

const styles = StyleSheet.create({
  card: { flex: 1 },
});
