import {useState} from 'react';
import {DEMO_ACCOUNTS} from '../../seed/demoAccounts';

export function LoginSection({getPhoneControls}) {
  const [isFormMissing, setIsFormMissing] = useState(false);
  return (
    <section>
      <h2>Test logins</h2>
      <div className="logins">
        {Object.entries(DEMO_ACCOUNTS).map(([role, account]) => (
          <button
            key={role}
            onClick={() =>
              setIsFormMissing(!getPhoneControls().fillLogin(account))
            }>
            {account.displayName}
            <small>{role.replace(/[A-Z]/g, ' $&').toLowerCase()}</small>
          </button>
        ))}
      </div>
      <p role="status" className={isFormMissing ? 'warning' : undefined}>
        {isFormMissing
          ? 'Open the sign-in screen first. Sign out is in Settings.'
          : 'Fills in the sign-in form. A private window is a second phone.'}
      </p>
    </section>
  );
}
