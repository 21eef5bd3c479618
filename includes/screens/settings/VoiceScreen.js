import ScreenHeader from '../../components/ScreenHeader';

export default function VoiceScreen() {
  return <ScreenHeader />;
}
