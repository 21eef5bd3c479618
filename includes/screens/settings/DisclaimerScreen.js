import ScreenHeader from '../../components/ScreenHeader';

export default function DisclaimerScreen() {
  return <ScreenHeader />;
}
