import NativeMapView, {Marker, PROVIDER_GOOGLE} from 'react-native-maps';

// About 900 m from north to south.
const REGION_SPAN_DEGREES = 0.008;

/**
 * A fixed Google map with one marker. Gestures are off because it sits in a
 * scroll view. Mounting it without an API key crashes the native library.
 */
export function MapView({coordinates, onLoaded, style}) {
  return (
    <NativeMapView
      provider={PROVIDER_GOOGLE}
      initialRegion={{
        ...coordinates,
        latitudeDelta: REGION_SPAN_DEGREES,
        longitudeDelta: REGION_SPAN_DEGREES,
      }}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={false}
      toolbarEnabled={false}
      zoomEnabled={false}
      onMapLoaded={onLoaded}
      style={style}>
      <Marker coordinate={coordinates} />
    </NativeMapView>
  );
}
