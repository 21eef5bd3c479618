import ScreenHeader from '../../components/ScreenHeader';

export default function PrivacyScreen() {
  return <ScreenHeader />;
}
