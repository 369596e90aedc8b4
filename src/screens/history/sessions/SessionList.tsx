import { useCallback, useMemo, type ReactNode } from 'react';
import { FlatList, View, type ListRenderItem } from 'react-native';

import type { ReadModel } from '@/application/readModel';
import type { Activity } from '@/domain/activity';
import { formatDate } from '@/i18n/formatDate';
import { SectionLabel } from '@/ui/SectionLabel';

import { buildListItems, type ListItem } from './listItems';
import { NoSessions } from './NoSessions';
import { RecordedSessionRow } from './RecordedSessionRow';
import { useSessionPages } from './useSessionPages';

/** An inserted row keeps the scroll position, or scrolls to the top from within the threshold, in points. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 60 };

const ROWS_PER_SCREEN = 11;
const RENDERED_SCREEN_COUNT = 7;

type SessionListProps = { activity: Activity; readModel: ReadModel };

export function SessionList({ activity: { id, unit }, readModel }: SessionListProps): ReactNode {
  const { records, loadNextPage } = useSessionPages(readModel, id);
  const items = useMemo(() => buildListItems(records), [records]);
  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      item.type === 'session' ? (
        <RecordedSessionRow item={item} unit={unit} />
      ) : (
        <View className="mx-screen px-1 py-2.5">
          <SectionLabel label={formatDate(item.date, 'monthAndYear')} />
        </View>
      ),
    [unit],
  );

  if (records.length === 0) return <NoSessions />;
  return (
    <FlatList
      testID="session-list"
      data={items}
      renderItem={renderItem}
      initialNumToRender={ROWS_PER_SCREEN}
      windowSize={RENDERED_SCREEN_COUNT}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerClassName="pb-3"
    />
  );
}
