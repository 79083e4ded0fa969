import {ChoiceRow} from './ChoiceRow';

export function ConnectionSection({device, onChange}) {
  return (
    <section>
      <h2>Connection</h2>
      <ChoiceRow
        label="Phone"
        value={device.isOnline}
        options={[
          [true, 'Online'],
          [false, 'Offline'],
        ]}
        onChange={isOnline => onChange({isOnline})}
      />
      <ChoiceRow
        label="Server"
        value={device.serverState}
        options={[
          ['available', 'Working'],
          ['stalled', 'Stalled'],
          ['failing', 'Failing'],
        ]}
        onChange={serverState => onChange({serverState})}
      />
      <ChoiceRow
        label="Photo upload"
        value={device.mediaFault}
        options={[
          [null, 'Working'],
          ['slow', 'Slow'],
          ['fail', 'Fail'],
          ['refuse', 'Refuse'],
        ]}
        onChange={mediaFault => onChange({mediaFault})}
      />
    </section>
  );
}
