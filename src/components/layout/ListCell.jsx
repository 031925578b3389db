import { useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';

/** A browser reports a row's size a moment late, and FlashList throws if the row has gone by then. */
const ListCell = ({ index, onLayout, ...view }) => {
  const list = useFlashListContext();
  return <View {...view} onLayout={event => list.getRef()?.getLayout(index) && onLayout(event)} />;
};

export default ListCell;
