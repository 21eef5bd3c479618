// Must be first, because libraries read I18nManager when they load, and must
// have no binding, because Metro defers such an import until its first use.
import './layoutDirection';
import {AppRegistry, StyleSheet, View} from 'react-native';
import App from '../../App';
import {createFakeDevice} from '../fakes/device';
import {buildSampleHistory} from '../sampleAnalyses';
import {seedStorage} from '../seedStorage';
import {createPreviewServices} from './services';

// Set by the panel in the parent window, or by a test before the page loads.
const {deviceState, storageSeed = {}} = window.parent.previewOptions ?? {};

const device = createFakeDevice(deviceState);
const services = createPreviewServices(device);

async function seedHistory(count) {
  await seedStorage(services.storage, {analyses: buildSampleHistory({count})});
  window.location.reload();
}

function Preview() {
  return (
    <View dir={document.dir} style={styles.root}>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});

window.preview = {device, services, seedHistory};
AppRegistry.registerComponent('Preview', () => Preview);
seedStorage(services.storage, storageSeed).then(() =>
  AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
  }),
);
