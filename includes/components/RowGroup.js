import {Children, Fragment} from 'react';
import {Divider} from 'react-native-paper';
import Card from './Card';

/** A card with a divider between its children. */
export default function RowGroup({children, ...cardProps}) {
  return (
    <Card isPadded={false} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
