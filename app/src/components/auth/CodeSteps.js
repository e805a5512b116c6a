import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { CodeEntryStep } from './CodeEntryStep';
import { CodeRequestStep } from './CodeRequestStep';
import { WelcomeStep } from './WelcomeStep';

// Three steps: the e-mail address, its code, and a welcome form the first time that address is
// verified.
export function CodeSteps({ title, typedEmail = '', resetsPassword }) {
  const { signIn } = useSession();
  const [{ email, sent }, setAddress] = useState({ email: typedEmail, sent: false });
  const [firstEntry, setFirstEntry] = useState(null);

  if (firstEntry) return <WelcomeStep entry={firstEntry} />;
  if (!sent) {
    const onSent = address => setAddress({ email: address, sent: true });
    return <CodeRequestStep title={title} email={email} onSent={onSent} />;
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
