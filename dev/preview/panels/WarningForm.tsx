import type { ReactElement } from 'react';
import { useAppSelector } from '../../../src/store/hooks';
import { selectUser } from '../../../src/store/slices/sessionSlice';
import { getCountryName } from '../../../src/utils/countryNames';
import { formatIsoTime, MINUTE_MS } from '../../../src/utils/time';
import type {
  Audience,
  SentWarning,
  StaffAreaList,
} from '../../staff/generatedStaffApi';
import { useStaffAction } from '../../staff/useStaffAction';
import { useStaffResource, type StaffApi } from '../../staff/useStaffApi';

const SAMPLE_STAY_COUNTRY_CODES = ['KE', 'MX', 'JP', 'NO'];

function useAudiences(api: StaffApi): [label: string, audience: Audience][] {
  const user = useAppSelector(selectUser);
  // The constant revision loads the polygons once.
  const areas = useStaffResource<StaffAreaList>(
    { ...api, revision: 0 },
    '/areas',
  );
  const audiences: [string, Audience][] = SAMPLE_STAY_COUNTRY_CODES.map(
    countryCode => [
      `Country: ${getCountryName(countryCode, 'en')}`,
      { countryCode },
    ],
  );
  for (const area of areas?.items ?? []) {
    audiences.push([`Area: ${area.label}`, { areaId: area.id }]);
  }
  if (user) {
    audiences.push([`Traveller: ${user.email}`, { userIds: [user.id] }]);
  }
  return audiences;
}

interface WarningFormProps {
  api: StaffApi;
}

export function WarningForm({ api }: WarningFormProps): ReactElement {
  const audiences = useAudiences(api);
  const { isPending, outcome, runAction } = useStaffAction();

  async function sendWarning(form: FormData): Promise<string> {
    const { audience, minutes, ...fields } = Object.fromEntries(form);
    const { data } = await api.http.post<SentWarning>('/warnings', {
      ...fields,
      id: crypto.randomUUID(),
      audience: JSON.parse(String(audience)),
      expiresAt: minutes
        ? formatIsoTime(Date.now() + Number(minutes) * MINUTE_MS)
        : null,
    });
    return `Travellers warned: ${data.recipientCount}`;
  }

  return (
    <form
      className="stack"
      onSubmit={event => {
        event.preventDefault();
        const form = new FormData(event.currentTarget);
        runAction(() => sendWarning(form));
      }}
    >
      <label className="row">
        Title
        <input
          name="title"
          required
          maxLength={200}
          defaultValue="Protest near Parliament"
        />
      </label>
      <textarea
        name="body"
        aria-label="Warning text"
        required
        maxLength={4000}
        defaultValue="Police have closed roads around Parliament. Stay out of the city centre until further notice. Are you safe?"
      />
      <select name="audience" aria-label="Audience">
        {audiences.map(([label, audience], index) => (
          <option key={index} value={JSON.stringify(audience)}>
            {label}
          </option>
        ))}
      </select>
      <div className="options">
        <select name="severity" aria-label="Severity">
          <option>critical</option>
          <option>warning</option>
          <option>info</option>
        </select>
        <select name="minutes" aria-label="Expiry">
          <option value="">Until closed</option>
          <option value="1">For 1 minute</option>
          <option value="60">For 1 hour</option>
        </select>
        <button className="primary" disabled={isPending}>
          Send warning
        </button>
      </div>
      {outcome && <p role="status">{outcome}</p>}
    </form>
  );
}
