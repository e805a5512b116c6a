import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { usePractice } from '../../hooks/account/usePractice';
import { CodeEntryStep } from './CodeEntryStep';
import { CodeRequestStep } from './CodeRequestStep';
import { RecoveryStep } from './RecoveryStep';
import { WelcomeStep } from './WelcomeStep';

// Three steps: the e-mail address, its code, and a welcome form the first time that address is
// verified. Where no mail can arrive, the front desk's code takes their place.
export function CodeSteps({ title, typedEmail = '', resetsPassword }) {
  const { signIn } = useSession();
  const [{ email, sent }, setAddress] = useState({ email: typedEmail, sent: false });
  const [firstEntry, setFirstEntry] = useState(null);
  const [hasNoMailbox, setNoMailbox] = useState(false);
  const { signInByCode } = usePractice();

  if (firstEntry) return <WelcomeStep entry={firstEntry} />;
  // Someone who has lost a mailbox needs to give another one.
  if (hasNoMailbox) return <RecoveryStep email="" />;
  if (signInByCode === false) return <RecoveryStep email={email} />;
  if (!sent) {
    const onSent = address => setAddress({ email: address, sent: true });
    return (
      <CodeRequestStep
        {...{ title, email, resetsPassword, onSent }}
        onNoMailbox={() => setNoMailbox(true)}
      />
    );
  }
  return (
    <CodeEntryStep
      email={email}
      resetsPassword={resetsPassword}
      onEntered={entry => (entry.arrival === 'known' ? signIn(entry) : setFirstEntry(entry))}
      onBack={() => setAddress({ email, sent: false })}
    />
  );
}
