import type { ReactElement } from 'react';
import {
  areCoordinatesValid,
  formatCoordinates,
} from '../../../src/utils/coordinates';
import { DEFAULT_DEVICE_STATE, type FakeDevice } from '../../fakes/FakeDevice';
import { useDeviceState } from '../useDeviceState';
import { CheckboxRow } from './CheckboxRow';

const PRESETS = {
  Nairobi: DEFAULT_DEVICE_STATE.position,
  'Level 4 area': { lat: -1.275, lng: 36.85 },
  Lodwar: { lat: 3.1191, lng: 35.5973 },
  Monterrey: { lat: 25.6866, lng: -100.3161 },
  Osaka: { lat: 34.6937, lng: 135.5023 },
  'No fix': null,
};

interface PositionCardProps {
  device: FakeDevice;
}

export function PositionCard({ device }: PositionCardProps): ReactElement {
  const { position, isLocationEnabled, isLocationPrecise } =
    useDeviceState(device);

  function submitCoordinates(form: FormData): void {
    const [lat = NaN, lng = NaN] = String(form.get('coordinates'))
      .split(',')
      .map(Number);
    if (areCoordinatesValid({ lat, lng })) {
      device.updateState({ position: { lat, lng } });
    }
  }

  return (
    <section className="card">
      <h2>Position: {position ? formatCoordinates(position) : 'no fix'}</h2>
      <div className="options">
        {Object.entries(PRESETS).map(([name, preset]) => (
          <button
            key={name}
            aria-pressed={preset?.lat === position?.lat}
            onClick={() => device.updateState({ position: preset })}
          >
            {name}
          </button>
        ))}
      </div>
      <form className="row" action={submitCoordinates}>
        <input
          name="coordinates"
          aria-label="Latitude, longitude"
          placeholder="Latitude, longitude"
          required
          pattern="\s*-?[\d.]+\s*,\s*-?[\d.]+\s*"
        />
        <button>Move</button>
      </form>
      <CheckboxRow
        label="Location services"
        isChecked={isLocationEnabled}
        onChange={isChecked =>
          device.updateState({ isLocationEnabled: isChecked })
        }
      />
      <CheckboxRow
        label="Precise position"
        isChecked={isLocationPrecise}
        onChange={isChecked =>
          device.updateState({ isLocationPrecise: isChecked })
        }
      />
    </section>
  );
}
