import { useState, type ReactElement } from 'react';
import { useAppSelector } from '../../../src/store/hooks';
import { selectClient } from '../../../src/store/slices/sessionSlice';
import type { TestLogins } from '../testLogins';
import { SelectRow } from './SelectRow';
import { StaffConsole } from './StaffConsole';

interface OfficerPanelProps {
  staff: TestLogins['staff'];
}

/** Acts as an officer of the signed-in traveller's client, until other staff is selected. */
export function OfficerPanel({
  staff,
}: OfficerPanelProps): ReactElement | null {
  const client = useAppSelector(selectClient);
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const member =
    staff.find(({ name }) => name === selectedName) ??
    staff.find(({ clientName }) => clientName === client?.name) ??
    staff[0];
  return member ? (
    <>
      <section className="card">
        <SelectRow
          label={`Acting for ${member.clientName ?? 'the assistance provider'}`}
          value={member.name}
          options={staff.map(({ name }) => name)}
          onChange={setSelectedName}
        />
      </section>
      <StaffConsole key={member.token} token={member.token} />
    </>
  ) : null;
}
