import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import {useState} from 'react';

/** While `isRequired`, holds back every action that closes the screen, except its own replacement. */
export function useLeaveConfirmation(isRequired) {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isRequired, ({data: {action}}) => {
    if (action.type === 'REPLACE' && action.source === route.key) {
      navigation.dispatch(action);
    } else if (navigation.isFocused()) {
      setBlockedAction(action);
    } else {
      // A screen above this one returns to Home: stop here instead.
      navigation.popTo(route.name, route.params);
    }
  });

  function confirmLeave() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return {
    isConfirmingLeave: blockedAction !== null,
    confirmLeave,
    cancelLeave: () => setBlockedAction(null),
  };
}
