import CircleX from 'lucide-react-native/icons/circle-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Transfer } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { translateReason } from '@/core/formatting/reasons';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SearchField } from '@/shared/components/SearchField';
import { Typography } from '@/shared/components/Typography';
import { formatCount } from '@/shared/formatting/numbers';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { useTransferCountQuery, useTransfersQuery } from '../api';
import { formatTransferSubtitle, formatTransferTitle } from '../transferRows';

type Props = { eventId: string };

/** Opens the transfers that were marked not received or were reversed, if there are any. */
export function NotReceivedRow({ eventId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data: count } = useTransferCountQuery(eventId, 'not_received');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!count) return null;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={CircleX}
          title={t('ledger.notReceived.listTitle', { formattedCount: formatCount(count) })}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <BottomSheet isTall title={t('ledger.notReceived.action')} onClose={() => setIsSheetOpen(false)}>
          <NotReceivedList eventId={eventId} />
        </BottomSheet>
      )}
    </>
  );
}

function NotReceivedList({ eventId }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearchText] = useSearchText();
  const query = useTransfersQuery({ eventId, status: 'not_received', search });
  return (
    <>
      <SearchField placeholder={t('ledger.searchPlaceholder')} onChangeText={setSearchText} />
      <PagedList
        query={query}
        layout="rows"
        placeholder="textRows"
        search={search}
        renderItem={renderTransfer}
        emptyMessage={<View />}
      />
    </>
  );
}

function renderTransfer(transfer: Transfer): ReactElement {
  return (
    <ListRow title={formatTransferTitle(transfer)} subtitle={formatTransferSubtitle(transfer)}>
      {transfer.rejectReason && (
        <Typography variant="small">{translateReason(transfer.rejectReason)}</Typography>
      )}
    </ListRow>
  );
}
