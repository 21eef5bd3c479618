import Card from '../../../components/Card';
import ResultText from './ResultText';

/** A titled paragraph from the reply. Renders nothing when `text` is blank. */
export default function TextCard({title, text}) {
  if (text.trim() === '') {
    return null;
  }
  return (
    <Card title={title}>
      <ResultText>{text}</ResultText>
    </Card>
  );
}
