import { FlashList } from '@shopify/flash-list';
import { replaceEqualDeep } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListGroupCell } from '@/shared/components/ListGroup';
import type { PlaceholderShape } from '@/shared/components/LoadingPlaceholder';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { useRefreshControl } from '@/shared/hooks/useRefreshControl';
import { colorTokens, spacingScale } from '@/shared/theme';

import { QueryContent, type QueryState, RetryAlert } from './QueryContent';
import type { PagedQuery } from '../api/usePagedQuery';

const SECTION_PLACEHOLDERS = { rows: 'rowSection', cards: 'cardSection' } as const;

export type PagedListQuery<Item> = QueryState<Item[]> &
  Pick<PagedQuery<Item>, 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError' | 'isRefetchError'> & {
    fetchNextPage: () => Promise<unknown>;
  };

type Props<Item> = {
  query: PagedListQuery<Item>;
  /** `rows` joins the items of a section in one card; `cards` separates them. */
  layout: 'rows' | 'cards';
  /** A module's function or a `useCallback`: a row re-renders only when this or its item changes. */
  renderItem: (item: Item) => ReactElement;
  /** Shown when there are no items and no `search`. */
  emptyMessage: ReactElement;
  search?: string;
  /** Adjacent items with the same key form a section. The key is its heading unless `renderSectionHeading` is set. */
  getSectionKey?: (item: Item) => string;
  renderSectionHeading?: (firstItem: Item) => ReactElement;
  /** Drawn below a section's last item, once the whole section is loaded. */
  renderSectionFooter?: (lastItem: Item) => ReactNode;
  /** By default, the shape of `layout`, below a heading if the list has sections. */
  placeholder?: PlaceholderShape;
  header?: ReactNode;
  footer?: ReactNode;
};

/** A virtualized list with every state: loading, empty, error, offline, pull to refresh and the next page. */
export function PagedList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const {
    query,
    layout,
    renderItem,
    emptyMessage,
    search,
    getSectionKey,
    renderSectionHeading,
    renderSectionFooter,
    placeholder = getSectionKey ? SECTION_PLACEHOLDERS[layout] : layout,
    header,
    footer,
  } = props;
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const requestNextPage = useNextPageRequest(query);

  const renderCell = (
    item: Item,
    previousItem: Item | undefined,
    nextItem: Item | undefined,
  ): ReactElement => {
    const sectionKey = getSectionKey?.(item);
    const isFirst = !previousItem || getSectionKey?.(previousItem) !== sectionKey;
    const isLast = !nextItem || getSectionKey?.(nextItem) !== sectionKey;
    const row = <MemoizedRow item={item} renderItem={renderItem} />;
    return (
      <View style={layout === 'cards' && !isLast ? styles.card : isLast && styles.sectionEnd}>
        {isFirst &&
          sectionKey !== undefined &&
          (renderSectionHeading?.(item) ?? <SectionHeading title={sectionKey} />)}
        {layout === 'cards' ? (
          row
        ) : (
          <ListGroupCell isFirst={isFirst} isLast={isLast}>
            {row}
          </ListGroupCell>
        )}
        {isLast && (nextItem || !query.hasNextPage) ? renderSectionFooter?.(item) : null}
      </View>
    );
  };

  return (
    <QueryContent query={query} placeholder={placeholder}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => renderCell(item, items[index - 1], items[index + 1])}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          onEndReached={requestNextPage}
          onEndReachedThreshold={1}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View
              style={
                Boolean(header || query.isRefetchError) && [
                  styles.header,
                  getSectionKey && items.length > 0 && styles.sectionEnd,
                ]
              }
            >
              {query.isRefetchError && <RetryAlert error={query.error} onRetry={query.refetch} />}
              {header}
            </View>
          }
          ListEmptyComponent={
            search ? (
              <EmptyListMessage
                icon={SearchX}
                title={t('common.noMatches.title')}
                message={t('common.noMatches.message', { search })}
              />
            ) : (
              emptyMessage
            )
          }
          ListFooterComponent={
            <View style={styles.footer}>
              {query.isFetchingNextPage && (
                <ActivityIndicator aria-label={t('common.loading')} color={colorTokens.accent} />
              )}
              {query.isFetchNextPageError && <RetryAlert error={query.error} onRetry={query.fetchNextPage} />}
              {footer}
            </View>
          }
        />
      )}
    </QueryContent>
  );
}

/** The list reports its end only once, so a request that is made during a refetch waits for it. */
function useNextPageRequest(query: PagedListQuery<{ id: string }>): () => void {
  const { data, hasNextPage, isFetching, error, fetchNextPage } = query;
  const lastItemId = data?.at(-1)?.id;
  const [reachedItemId, setReachedItemId] = useState<string>();
  const shouldFetch = hasNextPage && reachedItemId === lastItemId && !isFetching && !error;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, lastItemId, fetchNextPage]);

  return () => setReachedItemId(lastItemId);
}

type RowProps<Item> = Pick<Props<Item>, 'renderItem'> & { item: Item };

function Row<Item>({ item, renderItem }: RowProps<Item>): ReactElement {
  // Dates and names are formatted in the current language, so a change of language renders the row again.
  useTranslation();
  return renderItem(item);
}

// An item that moves to another index is a new object after a refetch, so items are compared by value.
const MemoizedRow = memo(
  Row,
  (previous, next) =>
    previous.renderItem === next.renderItem && replaceEqualDeep(previous.item, next.item) === previous.item,
) as typeof Row;

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.lg,
  },
  card: { paddingBottom: spacingScale.md },
  sectionEnd: { paddingBottom: spacingScale.xs },
  header: { gap: spacingScale.md, paddingBottom: spacingScale.md },
  footer: { gap: spacingScale.md, paddingTop: spacingScale.sm },
});
