import Card from '../../../components/Card';
import {useResult} from '../useResult';
import ResultText from './ResultText';

export default function SummaryCard() {
  const {analysis} = useResult();

  return (
    <Card>
      <ResultText variant="summary">{analysis.summary}</ResultText>
    </Card>
  );
}
