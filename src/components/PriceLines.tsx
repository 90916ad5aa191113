import {listPriceLines, type PricedItems} from '../../domain/priceLines';
import {Column} from './Layout';
import {ValueRow} from './ListRow';

export function PriceLines({items}: {items: PricedItems}) {
  return (
    <Column gap="xxs">
      {listPriceLines(items).map(({label, value, isDiscount}) => (
        <ValueRow key={label} label={label} value={value} valueColor={isDiscount ? 'success' : 'text'} />
      ))}
    </Column>
  );
}
