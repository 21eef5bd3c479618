import DocumentBody from '../document/DocumentBody';
import SummaryCard from '../SummaryCard';
import {useResult} from '../useResult';

export default function CategoryBody() {
  const {analysis} = useResult();
  return analysis.category === 'document' ? <DocumentBody /> : <SummaryCard />;
}
