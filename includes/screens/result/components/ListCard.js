import Card from '../../../components/Card';
import ItemList from './ItemList';

/** A titled list of strings from the reply. Renders nothing when all are blank. */
export default function ListCard({title, items, isNumbered = false}) {
  const visibleItems = items.filter(item => item.trim() !== '');

  if (visibleItems.length === 0) {
    return null;
  }
  return (
    <Card title={title}>
      <ItemList items={visibleItems} isNumbered={isNumbered} />
    </Card>
  );
}
