import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {getBackendUrl, IS_MAP_AVAILABLE} from './config';
import {camera, CameraView} from './includes/adapters/camera';
import {clipboard} from './includes/adapters/clipboard';
import {documentPicker} from './includes/adapters/documentPicker';
import {documentViewer} from './includes/adapters/documentViewer';
import {fileSystem} from './includes/adapters/fileSystem';
import {gallery} from './includes/adapters/gallery';
import {imageResizer} from './includes/adapters/imageResizer';
import {localization} from './includes/adapters/localization';
import {MapView} from './includes/adapters/mapView';
import {network} from './includes/adapters/network';
import {notifications} from './includes/adapters/notifications';
import {pdfPrinter} from './includes/adapters/pdfPrinter';
import {pdfRenderer} from './includes/adapters/pdfRenderer';
import {PdfView} from './includes/adapters/pdfView';
import {scanner} from './includes/adapters/scanner';
import {shareReceiver} from './includes/adapters/shareReceiver';
import {sharing} from './includes/adapters/sharing';
import {speech} from './includes/adapters/speech';
import {splashScreen} from './includes/adapters/splashScreen';
import {storage} from './includes/adapters/storage';
import {systemSettings} from './includes/adapters/systemSettings';
import {textRecognizer} from './includes/adapters/textRecognizer';
import {createAnalysisClient} from './includes/api/analysisClient';

const services = {
  analysisClient: createAnalysisClient(getBackendUrl()),
  camera,
  CameraView,
  clipboard,
  documentPicker,
  documentViewer,
  fileSystem,
  gallery,
  imageResizer,
  localization,
  MapView: IS_MAP_AVAILABLE ? MapView : null,
  network,
  notifications,
  pdfPrinter,
  pdfRenderer,
  PdfView,
  scanner,
  shareReceiver,
  sharing,
  speech,
  splashScreen,
  storage,
  systemSettings,
  textRecognizer,
};

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
