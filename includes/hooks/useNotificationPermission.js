import {useCallback, useEffect, useState} from 'react';
import {useOnForeground} from './useOnForeground';
import {useServices} from './useServices';

/** Returns whether notifications are allowed, or null until the OS has answered. */
export function useNotificationPermission() {
  const {notifications} = useServices();
  const [hasPermission, setHasPermission] = useState(null);
  const refreshPermission = useCallback(() => {
    notifications.checkHasPermission().then(setHasPermission);
  }, [notifications]);

  useEffect(refreshPermission, [refreshPermission]);
  useOnForeground(refreshPermission);

  return hasPermission;
}
