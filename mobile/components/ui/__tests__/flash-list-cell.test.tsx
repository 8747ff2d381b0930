import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { FlashListCell } from '../flash-list-cell';

/** Returns a function that delivers a layout event to the last row, which has since been removed. */
function removeLastRow(props: Pick<FlashListProps<string>, 'CellRendererComponent'>) {
  const buildList = (data: string[]) => (
    <FlashList {...props} data={data} renderItem={({ item }) => <Text>{item}</Text>} />
  );
  render(buildList(['First', 'Second']));
  const [cell] = screen.root.findAll((element) => String(element.type) === 'View' && element.props.index === 1);
  const onLayout = cell?.props.onLayout;
  screen.rerender(buildList(['First']));
  return () => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 0, height: 0 } } });
}

it('ignores a layout event of a removed row', () => {
  expect(removeLastRow({ CellRendererComponent: FlashListCell })).not.toThrow();
});

it('is still needed, because the default cell throws', () => {
  expect(removeLastRow({})).toThrow('index out of bounds');
});
