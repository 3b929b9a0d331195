import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRecordCreation } from '@/core/api/useRecordCreation';
import { QueryContent } from '@/core/components/QueryContent';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { findLoadedClub } from '@/features/clubs';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { navigateBack } from '@/shared/navigation';
import { spacingScale } from '@/shared/theme';

import { createSkater, updateSkater, useOwnSkatersQuery } from '../api';
import { SkaterAddedMessage } from '../components/SkaterAddedMessage';
import { SkaterForm } from '../components/SkaterForm';
import { savePhoto } from '../savePhoto';
import {
  buildClubValues,
  buildNewSkaterValues,
  buildSkaterBody,
  type SkaterBody,
  type SkaterFormValues,
} from '../skaterFormValues';

export function AddSkaterScreen(): ReactElement {
  const { t } = useTranslation();
  const { source, clubId } = useLocalSearchParams<{
    source?: 'onboarding' | 'skaterRole';
    clubId?: string;
  }>();
  const club = clubId ? findLoadedClub(clubId) : undefined;
  const user = useCurrentUser();
  const ownSkatersQuery = useOwnSkatersQuery();
  const addSkater = useRecordCreation<SkaterBody>({ createRecord: createSkater, updateRecord: updateSkater });
  const [addedSkater, setAddedSkater] = useState<{ values: SkaterFormValues; isPhotoSaved: boolean }>();
  const [siblingValues, setSiblingValues] = useState<SkaterFormValues>();

  const onSubmit = useFormSubmission({
    mutationFn: async (values: SkaterFormValues) =>
      savePhoto(await addSkater(buildSkaterBody(values)), values.photo),
    onSuccess: (isPhotoSaved, values) => {
      setAddedSkater({ values, isPhotoSaved });
      setSiblingValues(buildClubValues(values));
    },
  });

  return (
    <Screen
      title={t('skaters.form.addTitle')}
      action={
        source === 'onboarding' &&
        !addedSkater && (
          <Button
            variant="link"
            isCompact
            label={t('skaters.form.skip')}
            onPress={navigateBack}
            style={styles.skipButton}
          />
        )
      }
    >
      {addedSkater ? (
        <SkaterAddedMessage {...addedSkater} onAddAnother={() => setAddedSkater(undefined)} />
      ) : (
        <QueryContent query={ownSkatersQuery} placeholder="form">
          {(ownSkaters) => (
            <SkaterForm
              initialValues={
                siblingValues ??
                buildNewSkaterValues(user, ownSkaters, { club, hasAddedSkaterRole: source === 'skaterRole' })
              }
              onSubmit={onSubmit}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skipButton: { paddingHorizontal: spacingScale.md },
});
