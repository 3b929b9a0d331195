import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditRecord } from '@/core/api/types';
import { translateReason } from '@/core/formatting/reasons';
import { ListRow } from '@/shared/components/ListRow';
import { Typography } from '@/shared/components/Typography';
import { formatTime } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { joinDetails } from '@/shared/formatting/text';

import { AUDIT_SUBJECTS } from '../auditSubjects';

type Props = {
  record: AuditRecord;
  /** In the history of the target itself, the row neither names nor opens it. */
  isTargetShown: boolean;
};

export function AuditRecordRow({ record, isTargetShown }: Props): ReactElement {
  const { t } = useTranslation();
  const { action, subject, actorName, targetId, targetName, role, contextName, createdAt } = record;
  const { icon, getPath } = AUDIT_SUBJECTS[subject];
  const { entryId, oldName, reason } = record;
  // An entry outlasts its skater's name.
  const hasTarget = entryId !== null || (targetName !== null && action !== 'event_deleted');

  return (
    <ListRow
      icon={icon}
      title={t(`audit.actions.${action}`)}
      subtitle={joinDetails([
        isTargetShown && (targetName ?? t('audit.removedTarget')),
        role && t(`common.role.${role}`),
        (isTargetShown || entryId === null) && contextName,
        record.amountPaise !== null && formatRupees(record.amountPaise),
        record.refundMethod && t(`refunds.methods.${record.refundMethod}.title`),
      ])}
      onPress={isTargetShown && hasTarget ? () => router.push(getPath(entryId ?? targetId)) : undefined}
    >
      {oldName !== null && <Typography variant="small">{t('audit.oldName', { oldName })}</Typography>}
      {reason !== null && (
        <Typography variant="small">{t('audit.reason', { reason: translateReason(reason) })}</Typography>
      )}
      <Typography variant="caption" color="secondaryText">
        {t('audit.actorAndTime', {
          actorName: actorName ?? t('audit.removedUser'),
          time: formatTime(createdAt),
        })}
      </Typography>
    </ListRow>
  );
}
