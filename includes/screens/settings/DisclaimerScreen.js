import InformationPage from './InformationPage';

const SECTIONS = [
  {key: 'mistakes', icon: 'alert-circle-outline', tone: 'warning'},
  {key: 'legal', icon: 'document-text-outline', tone: 'document'},
  {key: 'deadlines', icon: 'alarm-outline', tone: 'document'},
  {key: 'medical', icon: 'medkit-outline', tone: 'medicine'},
  {key: 'nature', icon: 'leaf-outline', tone: 'nature'},
];

export default function DisclaimerScreen() {
  return (
    <InformationPage
      pageKey="disclaimerPage"
      icon="information-circle-outline"
      sections={SECTIONS}
    />
  );
}
