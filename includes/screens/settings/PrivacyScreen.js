import InformationPage from './InformationPage';

const SECTIONS = [
  {key: 'request', icon: 'lock-closed-outline'},
  {key: 'provider', icon: 'cloud-outline'},
  {key: 'photos', icon: 'image-outline'},
  {key: 'storage', icon: 'phone-portrait-outline'},
  {key: 'speech', icon: 'volume-high-outline'},
  {key: 'links', icon: 'map-outline'},
  {key: 'metrics', icon: 'stats-chart-outline', tone: 'warning'},
  {key: 'deletion', icon: 'trash-outline'},
];

export default function PrivacyScreen() {
  return (
    <InformationPage
      pageKey="privacyPage"
      icon="shield-checkmark-outline"
      sections={SECTIONS}
    />
  );
}
