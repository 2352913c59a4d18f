import type { AxiosError } from 'axios';
import { useState, useTransition } from 'react';
import type { ErrorResponse } from './generatedStaffApi';

interface StaffAction {
  isPending: boolean;
  /** What the last action resolved to, or the API's error message. */
  outcome: string | null;
  runAction(action: () => Promise<string>): void;
}

function getErrorMessage(error: AxiosError<ErrorResponse>): string {
  return error.response?.data.message ?? error.message;
}

export function useStaffAction(): StaffAction {
  const [isPending, startTransition] = useTransition();
  const [outcome, setOutcome] = useState<string | null>(null);
  return {
    isPending,
    outcome,
    runAction: action =>
      startTransition(async () =>
        setOutcome(await action().catch(getErrorMessage)),
      ),
  };
}
