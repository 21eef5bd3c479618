import ScreenHeader from '../../components/ScreenHeader';

export default function ScannerScreen() {
  return <ScreenHeader />;
}
