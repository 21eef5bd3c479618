import Card from '../../components/Card';
import ResultText from './ResultText';
import {useResult} from './useResult';

export default function SummaryCard() {
  const {analysis} = useResult();

  return (
    <Card>
      <ResultText variant="summary">{analysis.summary}</ResultText>
    </Card>
  );
}
