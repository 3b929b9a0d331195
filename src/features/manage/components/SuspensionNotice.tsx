import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QuerySectionContent } from '@/core/components/QueryContent';
import { translateReason } from '@/core/formatting/reasons';
import { useClubQuery } from '@/features/clubs';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { Typography } from '@/shared/components/Typography';
import { spacingScale } from '@/shared/theme';

/** Tells the admin of a suspended club why it has no console. */
export function SuspensionNotice({ clubId }: { clubId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useClubQuery(clubId);

  return (
    <QuerySectionContent query={query} placeholder="cards">
      {(club) => (
        <Card style={styles.card}>
          <IconTile icon={Ban} color="warning" />
          <Typography role="heading" variant="heading">
            {t('manage.suspension.title', { clubName: club.name })}
          </Typography>
          {club.statusReason ? (
            <InlineAlert
              tone="warning"
              title={t('common.form.reason')}
              message={translateReason(club.statusReason)}
            />
          ) : null}
          <Typography color="secondaryText">{t('manage.suspension.message')}</Typography>
          <Button
            variant="secondary"
            label={t('manage.suspension.action')}
            onPress={() => router.push(`/districts/${club.districtId}`)}
          />
        </Card>
      )}
    </QuerySectionContent>
  );
}

const styles = StyleSheet.create({ card: { gap: spacingScale.md } });
