import DocumentBody from '../document/DocumentBody';
import {useResult} from '../useResult';
import LandmarkBody from './landmark/LandmarkBody';
import MedicineBody from './medicine/MedicineBody';
import NatureBody from './nature/NatureBody';
import ParcelBody from './parcel/ParcelBody';
import QuizBody from './QuizBody';
import UnknownBody from './UnknownBody';
import WineBody from './wine/WineBody';

const BODY_BY_CATEGORY = {
  document: DocumentBody,
  parcel: ParcelBody,
  medicine: MedicineBody,
  landmark: LandmarkBody,
  wine: WineBody,
  quiz: QuizBody,
  nature: NatureBody,
  unknown: UnknownBody,
};

export default function CategoryBody() {
  const {analysis} = useResult();
  const Body = BODY_BY_CATEGORY[analysis.category];

  return <Body />;
}
