import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/core/forms/FormField';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { validateName } from '@/core/forms/validators';
import { updateCurrentUser } from '@/core/session/sessionStore';
import { signOut } from '@/core/session/signOut';
import { fetchClaims } from '@/features/claims';
import { BrandMark } from '@/shared/components/BrandMark';
import { Button } from '@/shared/components/Button';
import { IconTile } from '@/shared/components/IconTile';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { Typography } from '@/shared/components/Typography';
import { spacingScale } from '@/shared/theme';

import { saveRoleSetup } from '../api';
import { scheduleAddSkaterPrompt } from '../hooks/useAddSkaterPrompt';

const ROLE_OPTIONS = [
  { role: 'parent', icon: UsersRound, color: 'accent' },
  { role: 'skater', icon: UserRound, color: 'blue' },
] as const;

type Values = { name: string; roles: ('parent' | 'skater')[] };

const DEFAULT_VALUES: Values = { name: '', roles: [] };

export function RoleSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const onSubmit = useFormSubmission({
    mutationFn: async (body: Values) => ({ claims: await fetchClaims(), user: await saveRoleSetup(body) }),
    onSuccess: ({ claims, user }) => {
      scheduleAddSkaterPrompt({ hasClaims: claims.length > 0 });
      updateCurrentUser(user);
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: DEFAULT_VALUES, onSubmit });

  return (
    <Screen header={<View style={styles.topMargin} />}>
      <ScrollContent style={styles.content}>
        <View style={styles.introduction}>
          <BrandMark size={56} />
          <Typography role="heading" variant="title">
            {t('onboarding.title')}
          </Typography>
        </View>
        <form.AppField name="name" validators={{ onDynamic: validateName }}>
          {(field) => (
            <field.FormTextInput
              label={t('onboarding.name')}
              hint={t('onboarding.nameHint')}
              autoComplete="name"
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="done"
            />
          )}
        </form.AppField>
        <form.AppField
          name="roles"
          validators={{
            onDynamic: ({ value }) => (value.length > 0 ? undefined : t('onboarding.roleRequired')),
          }}
        >
          {(field) => (
            <FormField label={t('onboarding.roleQuestion')} hint={t('onboarding.staffNote')}>
              <View role="radiogroup" aria-label={t('onboarding.roleQuestion')}>
                <ListGroup>
                  {ROLE_OPTIONS.map(({ role, icon, color }) => (
                    <ListRow
                      key={role}
                      role="radio"
                      aria-checked={field.state.value.includes(role)}
                      leading={<IconTile icon={icon} color={color} />}
                      title={t(`common.role.${role}`)}
                      subtitle={t(`onboarding.roleDescription.${role}`)}
                      accessory={
                        <SelectionMark shape="radio" isSelected={field.state.value.includes(role)} />
                      }
                      onPress={() => field.handleChange([role])}
                    />
                  ))}
                </ListGroup>
              </View>
            </FormField>
          )}
        </form.AppField>
        <Button variant="link" isCompact label={t('onboarding.signOut')} onPress={signOut} />
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('common.continue')} />
      </form.AppForm>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topMargin: { height: spacingScale.xl },
  content: { gap: spacingScale.xl },
  introduction: { gap: spacingScale.lg },
});
