import {useEffect, useEffectEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../includes/components/AppText';
import Icon from '../../includes/components/Icon';

/**
 * A placeholder that shows the coordinates. The device's `mapScenario` can be
 * `no_key`, which returns null as index.js does, or `no_tiles`, which never loads.
 */
export function createFakeMapView(device) {
  if (device.getState().mapScenario === 'no_key') {
    return null;
  }

  return function MapView({coordinates, onLoaded, style}) {
    const hasTiles = device.getState().mapScenario !== 'no_tiles';
    const reportLoaded = useEffectEvent(onLoaded);
    useEffect(() => {
      if (hasTiles) {
        reportLoaded();
      }
    }, [hasTiles]);

    if (!hasTiles) {
      return null;
    }
    return (
      <View style={[style, styles.placeholder]}>
        <Icon name="location" size={40} color="danger" />
        <AppText variant="caption" language="en">
          {`${coordinates.latitude}, ${coordinates.longitude}`}
        </AppText>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  placeholder: {alignItems: 'center', justifyContent: 'center'},
});
