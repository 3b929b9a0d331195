import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditRecord } from '@/core/api/types';
import { ListRow } from '@/shared/components/ListRow';
import { Typography } from '@/shared/components/Typography';
import { formatTime } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { joinDetails } from '@/shared/formatting/text';

import { AUDIT_SUBJECTS } from '../auditSubjects';

export function AuditRecordRow({ record }: { record: AuditRecord }): ReactElement {
  const { t } = useTranslation();
  const { action, subject, actorName, targetId, targetName, role, contextName, createdAt } = record;
  const { icon, getPath } = AUDIT_SUBJECTS[subject];
  const path = targetName !== null && action !== 'event_deleted' ? getPath?.(targetId) : undefined;

  return (
    <ListRow
      icon={icon}
      title={t(`audit.actions.${action}`)}
      subtitle={joinDetails([
        targetName ?? t('audit.removedTarget'),
        role && t(`common.role.${role}`),
        contextName,
        record.amountPaise !== null && formatRupees(record.amountPaise),
        record.refundMethod && t(`refunds.methods.${record.refundMethod}.title`),
      ])}
      onPress={path ? () => router.push(path) : undefined}
    >
      <Typography variant="caption" color="secondaryText">
        {t('audit.actorAndTime', {
          actorName: actorName ?? t('audit.removedUser'),
          time: formatTime(createdAt),
        })}
      </Typography>
    </ListRow>
  );
}
