import ScreenHeader from '../../components/ScreenHeader';

export default function LanguageScreen() {
  return <ScreenHeader />;
}
