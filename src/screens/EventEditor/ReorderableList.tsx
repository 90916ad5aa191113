import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {ListRow, type ListRowProps} from '../../components/ListRow';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  /** Shows the buttons that move a row instead of opening it. */
  isReordering: boolean;
  getRowProps(item: Item): ListRowProps;
  onMove(fromIndex: number, toIndex: number): void;
}

export function ReorderableList<Item extends {id: string}>({
  items,
  isReordering,
  getRowProps,
  onMove,
}: ReorderableListProps<Item>) {
  return items.map((item, index) => {
    const rowProps = getRowProps(item);
    const moveButtons = (
      <Row gap="xxs">
        <IconButton
          icon={ArrowUp}
          label={`Move ${rowProps.title} up`}
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={`Move ${rowProps.title} down`}
          disabled={index === items.length - 1}
          onPress={() => onMove(index, index + 1)}
        />
      </Row>
    );
    return (
      <Card key={item.id} variant="outlined">
        {isReordering ? <ListRow title={rowProps.title} trailing={moveButtons} /> : <ListRow {...rowProps} />}
      </Card>
    );
  });
}
