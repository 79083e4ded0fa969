import {ChoiceRow} from './ChoiceRow';

const PERMISSION_LABELS = {
  camera: 'Camera',
  location: 'Location',
  notifications: 'Notifications',
};

export function PermissionSection({device: {permissions}, onChange}) {
  return (
    <section>
      <h2>Permissions</h2>
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <ChoiceRow
          key={name}
          label={label}
          value={permissions[name]}
          options={[
            ['granted', 'Granted'],
            ['denied', 'Denied'],
            ['blocked', 'Blocked'],
          ]}
          onChange={status =>
            onChange({permissions: {...permissions, [name]: status}})
          }
        />
      ))}
    </section>
  );
}
