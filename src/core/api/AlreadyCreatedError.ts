import type { Href } from 'expo-router';

import { ApiError } from './ApiError';
import { i18n } from '../i18n/i18n';

/** An earlier attempt created the record at `recordPath`, and its `fieldNames` can no longer be changed. */
export class AlreadyCreatedError extends ApiError {
  constructor(
    fieldNames: string[],
    readonly recordPath?: Href,
  ) {
    super(409, {
      code: 'already_created',
      message: i18n.t('common.form.alreadyCreated'),
      fieldErrors: Object.fromEntries(fieldNames.map((name) => [name, i18n.t('common.form.changedLater')])),
    });
  }
}
