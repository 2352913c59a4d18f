import { useState, type ReactElement } from 'react';
import type { StaffThreadRead } from '../../staff/generatedStaffApi';
import type { StaffApi } from '../../staff/useStaffApi';
import { StaffThread } from './StaffThread';

interface StaffThreadEntryProps {
  api: StaffApi;
  thread: StaffThreadRead;
}

/** A traveller and their status. A click expands the messages. */
export function StaffThreadEntry({
  api,
  thread,
}: StaffThreadEntryProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <button
        className="list-button"
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        {thread.travellerName}: {thread.status.replace('_', ' ')}
      </button>
      {isExpanded && <StaffThread api={api} threadId={thread.id} />}
    </>
  );
}
