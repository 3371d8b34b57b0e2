import type { Page } from '@dohani/domain';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useServices } from '@/store/hooks';
import { Button, type ButtonProps } from '../buttons/Button';
import { useAction } from '../buttons/use-action';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { Loaded, type Query } from '../feedback/Loaded';
import { Icon } from '../Icon';
import { ListHeading } from './ListRow';

export type Items<Item> = Item[] | Page<Item> | { pages: Page<Item>[] };

export function itemsIn<Item>(data: Items<Item> | undefined): Item[] {
  if (!data || Array.isArray(data)) return data ?? [];
  return 'pages' in data ? data.pages.flatMap((page) => page.items) : data.items;
}

interface Props<Item> {
  query: Query<Items<Item>> & { hasNextPage?: boolean; fetchNextPage?: () => unknown };
  row: (item: Item) => ReactElement;
  /** Neighbours with the same title stand under one heading. */
  group?: (item: Item) => { title: string; figure?: string };
  keep?: (item: Item) => boolean;
  header?: ReactElement;
  empty: EmptyStateProps;
  add?: Pick<ButtonProps, 'label' | 'onPress'> | false;
}

/** A list with its loading, failed and empty states, pull-to-refresh, paging and Add button. */
export function List<Item>({
  query,
  row,
  group,
  keep = () => true,
  header,
  empty,
  add,
}: Props<Item>) {
  const { session } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Behind the lock a list has no height, so it seems to be at its end and would load every page.
  const [isShown, setIsShown] = useState(true);

  const adding = useAction(add ? add.onPress : undefined);

  async function refresh() {
    setIsRefreshing(true);
    await Promise.all([session.sync?.run(), query.refetch()]);
    setIsRefreshing(false);
  }

  function drawRow(item: Item, previous: Item | undefined) {
    const heading = group?.(item);
    const startsGroup = heading && (!previous || group?.(previous).title !== heading.title);
    return (
      <View>
        {startsGroup && <ListHeading {...heading} />}
        {row(item)}
      </View>
    );
  }

  function draw(data: Items<Item>) {
    const items = itemsIn(data).filter(keep);
    return (
      <View
        className="flex-1"
        onLayout={(event) => setIsShown(event.nativeEvent.layout.height > 0)}
      >
        <FlashList
          data={items}
          tabIndex={0}
          renderItem={({ item, index }) => drawRow(item, items[index - 1])}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState {...empty}>
              {add && <Button icon="add" {...add} />}
              {empty.children}
            </EmptyState>
          }
          contentContainerStyle={{ paddingBottom: add ? 88 : 12 }}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={isRefreshing}
          onRefresh={() => void refresh()}
          onEndReached={() => isShown && query.hasNextPage && query.fetchNextPage?.()}
        />
        {add && items.length > 0 && (
          <Pressable
            role="button"
            aria-label={add.label}
            onPress={adding.run}
            className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-ink active:opacity-70"
          >
            <Icon name="add" size={28} tone="surface" />
          </Pressable>
        )}
      </View>
    );
  }

  return <Loaded query={query}>{draw}</Loaded>;
}
