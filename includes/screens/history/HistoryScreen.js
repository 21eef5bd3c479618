import ScreenHeader from '../../components/ScreenHeader';

export default function HistoryScreen() {
  return <ScreenHeader />;
}
