import {RADIANS_PER_DEGREE} from '@tidypin/domain';
import {DEMO_POSITION} from '../../seed/demoAccounts';
import {ChoiceRow} from './ChoiceRow';

const STEP_METERS = 100;
const METERS_PER_DEGREE = 111_195;
const DIRECTIONS = [
  {name: 'west', arrow: '←', north: 0, east: -1},
  {name: 'north', arrow: '↑', north: 1, east: 0},
  {name: 'south', arrow: '↓', north: -1, east: 0},
  {name: 'east', arrow: '→', north: 0, east: 1},
];

function movePosition({lat, lon}, {north, east}) {
  const stepDegrees = STEP_METERS / METERS_PER_DEGREE;
  return {
    lat: lat + north * stepDegrees,
    lon: lon + (east * stepDegrees) / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

function DegreesInput({label, value, limit, onChange}) {
  const commitValue = ({target}) =>
    target.reportValidity() && onChange(target.valueAsNumber);
  return (
    <input
      key={value}
      aria-label={label}
      type="number"
      step="any"
      required
      min={-limit}
      max={limit}
      defaultValue={value.toFixed(5)}
      onBlur={commitValue}
      onKeyDown={event => event.key === 'Enter' && commitValue(event)}
    />
  );
}

export function PositionSection({device: {position, gpsState}, onChange}) {
  const setPosition = changes =>
    onChange({position: {...position, ...changes}});
  return (
    <section>
      <h2>Position</h2>
      <div className="row">
        <span>Lat, lon</span>
        <DegreesInput
          label="Latitude"
          value={position.lat}
          limit={90}
          onChange={lat => setPosition({lat})}
        />
        <DegreesInput
          label="Longitude"
          value={position.lon}
          limit={180}
          onChange={lon => setPosition({lon})}
        />
      </div>
      <div className="row">
        <span>Walk {STEP_METERS} m</span>
        {DIRECTIONS.map(direction => (
          <button
            key={direction.name}
            aria-label={`Walk ${direction.name}`}
            onClick={() => setPosition(movePosition(position, direction))}>
            {direction.arrow}
          </button>
        ))}
        <button onClick={() => setPosition(DEMO_POSITION)}>Reset</button>
      </div>
      <ChoiceRow
        label="GPS"
        value={gpsState}
        options={[
          ['available', 'Fix'],
          ['searching', 'Searching'],
          ['unavailable', 'Lost'],
          ['disabled', 'Off'],
        ]}
        onChange={value => onChange({gpsState: value})}
      />
    </section>
  );
}
