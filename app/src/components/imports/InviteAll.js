import { PRINTED_INVITATIONS } from '../../../../rules/imports.js';
import { counted } from '../../../../rules/words.js';
import { usePractice } from '../../hooks/account/usePractice';
import {
  useMailInvitations,
  usePrintedInvitations,
  useUninvited,
} from '../../hooks/imports/useInviteAll';
import { Button, Card, confirm, Notice, Text } from '../common';

const askToMail = count =>
  confirm({
    title: `Mail ${counted(count, 'invitation')}?`,
    message: 'Each imported family with an e-mail address gets a code now.',
    confirmLabel: 'Mail them',
  });

function Mailed({ result: { invited, needApproval } }) {
  return (
    <>
      <Notice
        tone="good"
        message={`Invitations on their way: ${invited.toLocaleString('en-US')}.`}
      />
      {needApproval > 0 ? (
        <Notice message={`Of those, waiting for an admin's approval: ${needApproval}.`} />
      ) : null}
    </>
  );
}

// Shows only while there are imported families to invite, or an outcome to report.
export function InviteAll() {
  const { signInByCode: sendsMail } = usePractice();
  const { withAddress = 0, withoutAddress = 0 } = useUninvited().data ?? {};
  const mail = useMailInvitations();
  const print = usePrintedInvitations();
  const [toMail, toPrint] = sendsMail
    ? [withAddress, withoutAddress]
    : [0, withAddress + withoutAddress];
  if (toMail + toPrint === 0 && !mail.result && !print.result && !print.isBatchLost) return null;
  const printLabel = `Print ${counted(Math.min(toPrint, PRINTED_INVITATIONS), 'invitation')}`;

  return (
    <Card title="Invite the imported families">
      <Text variant="quiet">
        {`Not invited yet: ${(toMail + toPrint).toLocaleString('en-US')}. You can already book for them.`}
      </Text>
      {mail.result ? <Mailed result={mail.result} /> : null}
      {toMail > 0 ? (
        <Button
          icon="mail"
          label={`Mail ${counted(toMail, 'invitation')}`}
          busy={mail.busy}
          onPress={async () => (await askToMail(toMail)) && mail.run()}
        />
      ) : null}
      {toPrint > 0 || print.isBatchLost ? (
        <Button
          variant="secondary"
          icon="print"
          label={print.isBatchLost ? 'Try printing again' : printLabel}
          busy={print.busy}
          onPress={() => print.run()}
        />
      ) : null}
      {print.result?.length > 0 ? (
        <Notice message="Check the printed slips before you go on: their codes are not shown again.">
          <Button
            variant="link"
            label="Print them again"
            onPress={print.printAgain}
            className="-ml-2 self-start"
          />
        </Notice>
      ) : null}
    </Card>
  );
}
