import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category, Event } from '@/core/api/types';
import { formatAgeGroup, formatDobRange, getCategoryName } from '@/core/formatting/categories';
import { IconText } from '@/shared/components/IconText';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { Typography } from '@/shared/components/Typography';
import { joinDetails } from '@/shared/formatting/text';
import { colorTokens, spacingScale } from '@/shared/theme';

const MAX_EXPANDED_CATEGORY_COUNT = 8;

/** Every category, under its age group and that group's birth dates. */
export function CategorySection({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const { categories, ageGroups, maxCategoriesPerEntry, startDate } = event;
  const rules = [
    t('events.detail.ageRule', { year: startDate.slice(0, 4) }),
    maxCategoriesPerEntry && t('events.detail.categoryLimit', { count: maxCategoriesPerEntry }),
  ];

  return (
    <TitledSection title={t('events.detail.categories')} action={{ label: String(categories.length) }}>
      <ListGroup>
        {ageGroups.map((group) => (
          <AgeGroupRow
            key={`${group.minAge}-${group.maxAge}`}
            categories={categories.filter(
              ({ minAge, maxAge }) => minAge === group.minAge && maxAge === group.maxAge,
            )}
            isInitiallyExpanded={categories.length <= MAX_EXPANDED_CATEGORY_COUNT}
          />
        ))}
      </ListGroup>
      <IconText icon={Info} text={rules.filter(Boolean).join(' ')} />
    </TitledSection>
  );
}

function AgeGroupRow({
  categories,
  isInitiallyExpanded,
}: {
  categories: Category[];
  isInitiallyExpanded: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [firstCategory] = categories;
  if (!firstCategory) return null;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        title={t('events.ages', { range: formatAgeGroup(firstCategory) })}
        subtitle={formatDobRange(firstCategory)}
        accessory={<Chevron size={18} color={colorTokens.secondaryText} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.categories}>
          {categories.map((category) => (
            <View key={category.code}>
              <Typography variant="small">{getCategoryName(category)}</Typography>
              <Typography variant="caption" weight="regular" color="secondaryText">
                {joinDetails([
                  t(`common.discipline.${category.discipline}`),
                  t(`events.detail.categoryGender.${category.gender}`),
                ])}
              </Typography>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  categories: {
    gap: spacingScale.md,
    marginHorizontal: spacingScale.lg,
    marginBottom: spacingScale.lg,
    paddingLeft: spacingScale.md,
    borderLeftWidth: 2,
    borderLeftColor: colorTokens.cardBorder,
  },
});
