import ScreenHeader from '../../components/ScreenHeader';

export default function GlossaryScreen() {
  return <ScreenHeader />;
}
