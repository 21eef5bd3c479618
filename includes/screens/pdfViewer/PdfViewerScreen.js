import ScreenHeader from '../../components/ScreenHeader';

export default function PdfViewerScreen() {
  return <ScreenHeader />;
}
