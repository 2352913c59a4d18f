import { useEffect, useRef, useState } from 'react';
import { parseInvitationCode } from '../utils/invitationCode';
import type { RegistrationProblem } from '../utils/registrationProblems';
import { useInvitationLookup } from './useInvitationLookup';
import { useRuntime } from './useRuntime';

/** A code that was just handled is usually still in front of the camera. */
const RESCAN_DELAY_MS = 4_000;
const FOREIGN_CODE_HINT_DURATION_MS = 4_000;

interface InvitationScan {
  status: 'scanning' | 'foreignCode' | 'checking';
  problem: RegistrationProblem | null;
  handleScan(text: string): void;
  retryLookup(): void;
  dismissProblem(): void;
}

/** Turns the camera's stream of decoded frames into single invitation lookups. */
export function useInvitationScan(): InvitationScan {
  const { haptics } = useRuntime().services;
  const { isBusy, problem, clearProblem, lookUpCode } = useInvitationLookup();
  const [isForeignCode, setIsForeignCode] = useState(false);
  const lastScan = useRef({ code: '', handledAt: 0 });

  useEffect(() => {
    if (isForeignCode) {
      const timer = setTimeout(
        () => setIsForeignCode(false),
        FOREIGN_CODE_HINT_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isForeignCode]);

  function handleScan(text: string): void {
    const code = parseInvitationCode(text);
    const isRepeated =
      code === lastScan.current.code &&
      Date.now() - lastScan.current.handledAt < RESCAN_DELAY_MS;
    if (isBusy || problem || isRepeated) {
      return;
    }
    setIsForeignCode(code === null);
    if (code !== null) {
      lastScan.current = { code, handledAt: Date.now() };
      haptics.playPattern('tick');
      lookUpCode(code);
    }
  }

  const idleStatus = isForeignCode ? 'foreignCode' : 'scanning';
  return {
    status: isBusy ? 'checking' : idleStatus,
    problem,
    handleScan,
    retryLookup: () => lookUpCode(lastScan.current.code),
    dismissProblem() {
      lastScan.current.handledAt = Date.now();
      clearProblem();
    },
  };
}
