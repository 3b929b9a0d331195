import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@/core/api/types';
import { Avatar } from '@/shared/components/Avatar';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { joinDetails } from '@/shared/formatting/text';
import { spacingScale } from '@/shared/theme';

import { DuplicateLabel } from './DuplicateLabel';
import { getContactAction } from '../ownerContact';

type Props = { member: Member; onPress: () => void };

export function MemberRow({ member, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, label, openContact } = getContactAction(member.owner);

  return (
    <ListRow
      leading={<Avatar name={member.fullName} photoUrl={member.thumbnailUrl} />}
      title={member.fullName}
      subtitle={joinDetails([t('common.age', { age: member.age }), member.registrationNo])}
      onPress={onPress}
      action={
        <View style={styles.contactButton}>
          <IconButton icon={icon} color="secondaryText" label={label} onPress={openContact} />
        </View>
      }
    >
      {member.hasDuplicate && <DuplicateLabel />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  contactButton: { marginRight: -spacingScale.md },
});
