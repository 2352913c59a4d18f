import { useDeferredValue, type ReactElement } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import type { StayFormValues } from '../../utils/stayForm';
import { DiscardChangesGuard } from '../common/DiscardChangesGuard';

interface StayDiscardGuardProps {
  control: Control<StayFormValues>;
  isFinished: boolean;
}

/** Subscribes to `isDirty` here, so that the first keystroke does not render the whole form. */
export function StayDiscardGuard({
  control,
  isFinished,
}: StayDiscardGuardProps): ReactElement {
  // Switching the guard renders the navigator again, which must not delay a keystroke.
  const isDirty = useDeferredValue(useFormState({ control }).isDirty);
  return <DiscardChangesGuard hasUnsavedChanges={isDirty && !isFinished} />;
}
