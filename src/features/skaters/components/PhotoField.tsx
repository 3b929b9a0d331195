import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getServices, type ImageOptions } from '@/core/device/services';
import { usePickerDraft } from '@/core/drafts/usePickerDraft';
import { useFieldContext } from '@/core/forms/formContexts';
import { FormField } from '@/core/forms/FormField';
import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { showToast } from '@/shared/state/toastStore';
import { spacingScale } from '@/shared/theme';

import type { SkaterFormValues } from '../skaterFormValues';

const IMAGE_LIMITS = { maxEdgePixels: 800, maxByteCount: 500 * 1024, isSquare: true };

type Props = { isNewSkater: boolean };

/** Use it inside `form.AppField`. A failure is a warning, not a field error, so it never blocks saving. */
export function PhotoField({ isNewSkater }: Props): ReactElement {
  const { t } = useTranslation();
  const { fileService, crashReporter, openSystemSettings } = getServices();
  const field = useFieldContext<SkaterFormValues['photo']>();
  const [failure, setFailure] = useState<'permission_denied' | 'too_large' | 'failed'>();
  // Compression continues after the system's picker has closed.
  const [pendingSource, setPendingSource] = useState<ImageOptions['source']>();
  const photo = field.state.value;
  const failureMessage = failure && t(`skaters.photo.${failure}`);
  useAnnouncement(failureMessage);
  const launchPicker = usePickerDraft({
    imageLimits: IMAGE_LIMITS,
    excludedFields: ['idNumber', 'photo'] satisfies (keyof SkaterFormValues)[],
    isNewRecord: isNewSkater,
    onRestore: (image) => {
      if (image) field.handleChange(image);
      showToast(t('skaters.photo.formRestored'));
    },
  });

  const pickPhoto = async (source: ImageOptions['source']): Promise<void> => {
    setFailure(undefined);
    setPendingSource(source);
    try {
      const result = await launchPicker(() => fileService.pickCompressedImage({ source, ...IMAGE_LIMITS }));
      if (result.status === 'picked') field.handleChange(result.file);
      else if (result.status !== 'cancelled') setFailure(result.status);
    } catch (error) {
      crashReporter.recordError(error as Error);
      setFailure('failed');
    }
    setPendingSource(undefined);
  };

  return (
    <FormField label={t('skaters.photo.label')} isOptional>
      {photo && (
        <View style={styles.preview}>
          <Avatar name="" photoUrl={photo.uri} size={88} />
          <Button
            variant="link"
            isCompact
            label={t('skaters.photo.remove')}
            onPress={() => field.handleChange(null)}
          />
        </View>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Camera}
          label={t('skaters.photo.camera')}
          isLoading={pendingSource === 'camera'}
          onPress={() => void pickPhoto('camera')}
        />
        <Button
          variant="secondary"
          icon={Images}
          label={t('skaters.photo.library')}
          isLoading={pendingSource === 'library'}
          onPress={() => void pickPhoto('library')}
        />
      </ButtonRow>
      {failureMessage && (
        <InlineAlert
          tone="warning"
          message={failureMessage}
          action={
            failure === 'permission_denied'
              ? { label: t('common.openSettings'), onPress: () => void openSystemSettings() }
              : undefined
          }
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacingScale.lg,
    marginBottom: spacingScale.xs,
  },
});
