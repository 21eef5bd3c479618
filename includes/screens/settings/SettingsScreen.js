import ScreenHeader from '../../components/ScreenHeader';

export default function SettingsScreen() {
  return <ScreenHeader />;
}
