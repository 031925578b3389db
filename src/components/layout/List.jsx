import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '../../theme/index.js';
import { Button, Row, Stack } from '../ui/index.js';
import ActionFailure from './ActionFailure.jsx';
import { columnStyle, useBottomClearance } from './column.js';
import ListCell from './ListCell.jsx';
import Loaded from './Loaded.jsx';

// Recycled rows leave their place in the document, which scrambles the keyboard's order.
const RECYCLING = Platform.select({ web: { maxItemsInRecyclePool: 0, drawDistance: 600 } });
const NO_ANCHOR = { disabled: true };

const inRowsOf = (columns, items) =>
  Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (__, column) => items[row * columns + column]),
  );

/**
 * The items of a query, paged or not, with its loading, empty, error and offline states. Goes in
 * a Screen with `scroll={false}` and the same `width`. Items need an `id`.
 */
const List = ({
  query,
  items = query.data ?? [],
  renderItem,
  header,
  after,
  empty,
  skeleton,
  width = 'content',
  columns = 1,
}) => {
  const { t } = useTranslation();
  const [pulled, setPulled] = useState(false);
  const column = columnStyle(width);

  const pullToRefresh = async () => {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  };

  const renderRow = ({ item: row }) => (
    <Row align="stretch" style={[column, styles.row]}>
      {row.map((item, place) => (
        <View key={place} style={styles.cell}>
          {item && renderItem(item)}
        </View>
      ))}
    </Row>
  );

  const footer = (
    <Stack style={[column, { paddingBottom: space.md + useBottomClearance() }]}>
      {items.length === 0 && (
        <Loaded query={query} skeleton={skeleton}>
          {() => empty}
        </Loaded>
      )}
      {query.isFetchNextPageError && <ActionFailure error={query.error} />}
      {query.hasNextPage && (
        <Button
          variant="tinted"
          label={t('common.showMore')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {after}
    </Stack>
  );

  return (
    <FlashList
      {...RECYCLING}
      tabIndex={0}
      data={inRowsOf(columns, items)}
      keyExtractor={([first]) => first.id}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <Stack style={[column, styles.top, header && styles.header]}>{header}</Stack>
      }
      ListFooterComponent={footer}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      refreshing={pulled}
      onRefresh={pullToRefresh}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()
      }
    />
  );
};

const styles = StyleSheet.create({
  top: { paddingTop: space.xl },
  header: { paddingBottom: space.lg },
  row: { paddingBottom: space.md },
  cell: { flex: 1 },
});

export default List;
