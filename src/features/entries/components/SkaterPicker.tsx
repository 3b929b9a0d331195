import type { TFunction } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Eligibility, Event } from '@/core/api/types';
import { getEntryStatusKey } from '@/core/formatting/entryStatus';
import { Avatar } from '@/shared/components/Avatar';
import { IconText } from '@/shared/components/IconText';
import { TitledSection } from '@/shared/components/SectionHeading';
import { Touchable } from '@/shared/components/Touchable';
import { Typography } from '@/shared/components/Typography';
import { abbreviateLongWords } from '@/shared/formatting/text';
import { borderRadii, colorTokens, spacingScale } from '@/shared/theme';

// From this count on, a card has its avatar above its text, so that three fit across a narrow phone.
const MIN_TILED_SKATER_COUNT = 3;
// A longer name would widen its tile to a row of its own.
const MAX_TILED_NAME_LENGTH = 12;

type Props = {
  event: Event;
  skaters: Eligibility[];
  selectedSkaterId: string;
  onSelect: (skaterId: string) => void;
};

/** A skater who cannot enter can still be selected, to show why. */
export function SkaterPicker({ event, skaters, selectedSkaterId, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const isTiled =
    skaters.length >= MIN_TILED_SKATER_COUNT &&
    skaters.every(({ fullName }) => fullName.length <= MAX_TILED_NAME_LENGTH);
  const align = isTiled ? 'center' : undefined;

  return (
    <TitledSection title={t('entries.form.who')}>
      <View role="radiogroup" aria-label={t('entries.form.who')} style={styles.cards}>
        {skaters.map((skater) => (
          <Touchable
            key={skater.skaterId}
            role="radio"
            aria-checked={skater.skaterId === selectedSkaterId}
            onPress={() => onSelect(skater.skaterId)}
            style={[
              styles.card,
              isTiled && styles.tile,
              skater.skaterId === selectedSkaterId && styles.selectedCard,
            ]}
          >
            <Avatar name={skater.fullName} photoUrl={skater.thumbnailUrl} />
            <View style={styles.text}>
              <Typography
                variant={isTiled ? 'small' : 'body'}
                weight="semibold"
                align={align}
                color={skater.refusal ? 'secondaryText' : 'text'}
              >
                {abbreviateLongWords(skater.fullName)}
              </Typography>
              <Typography
                variant={isTiled ? 'caption' : 'small'}
                weight="regular"
                align={align}
                color="secondaryText"
              >
                {describeSkater(t, skater)}
              </Typography>
            </View>
          </Touchable>
        ))}
      </View>
      <IconText icon={Info} text={t('events.detail.ageRule', { year: event.startDate.slice(0, 4) })} />
    </TitledSection>
  );
}

function describeSkater(t: TFunction, { age, refusal, activeEntry }: Eligibility): string {
  if (activeEntry?.status === 'pending_payment')
    return t(`common.entryStatus.${getEntryStatusKey(activeEntry)}`);
  return refusal ? t(`entries.refusal.${refusal.code}.label`) : t('common.age', { age });
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
  card: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    padding: spacingScale.md,
    borderWidth: 1,
    borderColor: colorTokens.cardBorder,
    borderRadius: borderRadii.large,
    backgroundColor: colorTokens.card,
  },
  tile: {
    minWidth: '30%',
    flexDirection: 'column',
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.xs,
  },
  selectedCard: { borderColor: colorTokens.accent, boxShadow: `inset 0 0 0 1px ${colorTokens.accent}` },
  text: { flexShrink: 1, maxWidth: '100%' },
});
