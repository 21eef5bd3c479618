import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {act, render} from '@testing-library/react-native';
import {useLeaveConfirmation} from '../../includes/hooks/useLeaveConfirmation';

const Stack = createStackNavigator();

function TestScreen({route}) {
  useLeaveConfirmation(route.name === 'Scanner');
  return null;
}

it('stops at an unfinished scan when a screen above it returns to Home', async () => {
  jest.useFakeTimers();
  const navigationRef = createNavigationContainerRef();
  const routes = [
    {name: 'Home'},
    {name: 'Scanner', params: {category: 'auto'}},
    {name: 'Result'},
  ];
  render(
    <NavigationContainer ref={navigationRef} initialState={{routes}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {routes.map(({name}) => (
          <Stack.Screen key={name} name={name} component={TestScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );

  await act(async () => navigationRef.dispatch(StackActions.popToTop()));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Scanner',
    params: {category: 'auto'},
  });
});
