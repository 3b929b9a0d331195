import { router } from 'expo-router';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@/core/api/types';
import { UnclaimedLabel } from '@/features/skaters';
import { Avatar } from '@/shared/components/Avatar';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { joinDetails } from '@/shared/formatting/text';
import { spacingScale } from '@/shared/theme';

import { DuplicateLabel } from './DuplicateLabel';
import { getContactAction } from '../ownerContact';

type Props = {
  member: Member;
  /** Replaces the contact button with a removal button. */
  onRemove?: () => void;
};

export function MemberRow({ member, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, label, openContact } = getContactAction(member.owner);
  const hasContact = Boolean(member.owner.phone ?? member.owner.email);

  return (
    <ListRow
      leading={<Avatar name={member.fullName} photoUrl={member.thumbnailUrl} />}
      title={member.fullName}
      subtitle={joinDetails([t('common.age', { age: member.age }), member.registrationNo])}
      onPress={() => router.push(`/skaters/${member.id}`)}
      action={
        <View style={styles.button}>
          {onRemove ? (
            <IconButton
              icon={CircleMinus}
              color="danger"
              label={t('approvals.removal.open', { name: member.fullName })}
              requiresConnection
              onPress={onRemove}
            />
          ) : (
            hasContact && <IconButton icon={icon} color="secondaryText" label={label} onPress={openContact} />
          )}
        </View>
      }
    >
      {!member.isClaimed && <UnclaimedLabel hasContact={hasContact} />}
      {member.hasDuplicate && <DuplicateLabel />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacingScale.md },
});
