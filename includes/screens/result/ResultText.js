import AppText from '../../components/AppText';
import {useResult} from './useResult';

/** A string from the model's reply, in the result's language and direction. */
export default function ResultText(textProps) {
  const {analysis} = useResult();
  return <AppText language={analysis.language} {...textProps} />;
}
