import {StackActions, useNavigation, useRoute} from '@react-navigation/native';

/**
 * Actions on the calling screen's route. `navigation.replace` and `goBack` act
 * on the focused route, which is another one after a share has arrived.
 */
export function useOwnRoute() {
  const navigation = useNavigation();
  const route = useRoute();

  function dispatchAction(action) {
    navigation.dispatch({
      ...action,
      source: route.key,
      target: navigation.getState().key,
    });
  }

  return {
    replaceRoute: (name, params) =>
      dispatchAction(StackActions.replace(name, params)),
    closeRoute: () => dispatchAction(StackActions.pop()),
  };
}
