import type { AnyFormApi } from '@tanstack/react-form';

// The form's own isSubmitSuccessful is also true after a refusal that is shown beside a field.
const savedFormStores = new WeakSet<AnyFormApi['store']>();

export function markFormSaved({ store }: Pick<AnyFormApi, 'store'>): void {
  savedFormStores.add(store);
}

export function isFormSaved({ store }: Pick<AnyFormApi, 'store'>): boolean {
  return savedFormStores.has(store);
}
