import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useDates } from '../../../domain/accounts/useDates';
import { useOffline } from '../../../domain/connection/useOffline';
import type { Listing } from '../../../domain/store/listing';
import { ProblemNotice } from '../../../shared/components/Notice';
import { Placeholder } from '../../../shared/components/Placeholder';
import { Spinner } from '../../../shared/components/Spinner';
import { Text } from '../../../shared/components/Text';
import { usePullToRefresh } from '../../../shared/components/usePullToRefresh';
import { GUTTER, themed } from '../../../shared/theme';

interface Props<Item> {
  listing: Listing<Item>;
  renderItem: (item: Item) => ReactNode;
  /** The instant by whose day the rows are grouped. With none, they are not. */
  instantOf?: (item: Item) => string;
  header?: ReactElement;
  empty?: ReactElement;
}

function DayLabel({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <View style={styles.rule} />
      <Text role="heading" variant="label" tone="muted">
        {text}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

/** A list from the server, with its loading, empty, failed and paging states. */
export function DayList<Item extends { id: string }>({ listing, renderItem, instantOf, header, empty }: Props<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const offline = useOffline();
  const { items, problem, refresh, loadMore } = listing;
  const dayOf = (item: Item | undefined) => item && instantOf && dates.dayOf(instantOf(item));

  const retry = { label: t('common.retry'), onPress: loadMore ?? (() => void refresh()) };
  const footer = problem ? <ProblemNotice problem={problem} action={retry} /> : loadMore && <Spinner />;
  const known = items && (offline || !problem);

  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const day = dayOf(item);
        return (
          <View style={styles.item}>
            {day !== undefined && day !== dayOf(items?.[index - 1]) && <DayLabel text={dates.relative(day)} />}
            {renderItem(item)}
          </View>
        );
      }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={known ? empty : <Placeholder problem={problem} refresh={refresh} />}
      ListFooterComponent={items?.length && !offline ? footer : null}
      onEndReached={offline || problem ? undefined : loadMore}
      onEndReachedThreshold={1}
      windowSize={5}
      refreshControl={usePullToRefresh(refresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themed((colors) => ({
  content: { flexGrow: 1, padding: GUTTER, paddingTop: 12 },
  header: { gap: 8, paddingBottom: 12 },
  item: { paddingBottom: 8 },
  day: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 4, paddingBottom: 12 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
