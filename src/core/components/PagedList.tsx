import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListGroupCell } from '@/shared/components/ListGroup';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { useRefreshControl } from '@/shared/hooks/useRefreshControl';
import { colorTokens, spacingScale } from '@/shared/theme';

import { QueryContent, RetryAlert } from './QueryContent';
import type { PagedQuery } from '../api/usePagedQuery';

type Props<Item> = {
  query: PagedQuery<Item>;
  /** `rows` joins the items of a section in one card; `cards` separates them. */
  layout: 'rows' | 'cards';
  renderItem: (item: Item) => ReactElement;
  /** Shown when there are no items and no `search`. */
  emptyMessage: ReactElement;
  search?: string;
  /** Adjacent items with the same key form a section. The key is its heading unless `renderSectionHeading` is set. */
  getSectionKey?: (item: Item) => string;
  renderSectionHeading?: (firstItem: Item) => ReactElement;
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
    header,
    footer,
  } = props;
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);

  const renderCell = (
    item: Item,
    previousItem: Item | undefined,
    nextItem: Item | undefined,
  ): ReactElement => {
    const sectionKey = getSectionKey?.(item);
    const isFirst = !previousItem || getSectionKey?.(previousItem) !== sectionKey;
    const isLast = !nextItem || getSectionKey?.(nextItem) !== sectionKey;
    return (
      <View style={layout === 'cards' && !isLast ? styles.card : isLast && styles.lastCell}>
        {isFirst &&
          sectionKey !== undefined &&
          (renderSectionHeading?.(item) ?? <SectionHeading title={sectionKey} />)}
        {layout === 'cards' ? (
          renderItem(item)
        ) : (
          <ListGroupCell isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </ListGroupCell>
        )}
      </View>
    );
  };

  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
  };

  return (
    <QueryContent query={query} placeholder={layout}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => renderCell(item, items[index - 1], items[index + 1])}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={Boolean(header || query.isRefetchError) && styles.header}>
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

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.lg,
  },
  card: { paddingBottom: spacingScale.md },
  lastCell: { paddingBottom: spacingScale.xs },
  header: { gap: spacingScale.md, paddingBottom: spacingScale.md },
  footer: { gap: spacingScale.md, paddingTop: spacingScale.sm },
});
