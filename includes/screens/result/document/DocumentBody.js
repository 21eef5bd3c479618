import SummaryCard from '../SummaryCard';

export default function DocumentBody() {
  return <SummaryCard />;
}
