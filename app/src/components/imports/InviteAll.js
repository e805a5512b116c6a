import { PRINTED_INVITATIONS } from '../../../../rules/imports.js';
import { usePractice } from '../../hooks/account/usePractice';
import {
  useMailing,
  useMailInvitations,
  usePrintedInvitations,
  useUninvited,
} from '../../hooks/imports/useInviteAll';
import { formatLocalDate, formatOwnTime } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Button, Card, confirm, Notice, ProgressBar, Text } from '../common';
import { MailWarning } from '../notices/MailWarning';

const askToMail = count =>
  confirm({
    title: t('Email {{count, number}} invitations?', {
      count,
      defaultValue_one: 'Email 1 invitation?',
    }),
    message: t(
      'Each imported family with an email gets a code. A long list goes out a few at a time.',
    ),
    confirmLabel: t('Email them'),
  });

function Mailed({ result: { invited, needApproval } }) {
  return (
    <>
      <Notice
        tone="good"
        message={t('Invitations on their way: {{invited, number}}.', { invited })}
      />
      {needApproval > 0 ? (
        <Notice
          message={t("Of those, waiting for an admin's approval: {{needApproval, number}}.", {
            needApproval,
          })}
        />
      ) : null}
    </>
  );
}

function Progress({ sent, waiting, endsAt }) {
  const total = sent + waiting;
  return (
    <>
      <ProgressBar
        name={t('Invitations sent')}
        label={t('Sent {{sent, number}} of {{total, number}}', { sent, total })}
        share={sent / total}
      />
      {endsAt ? (
        <Text variant="quiet">
          {t('The rest should be sent by {{date}} at {{time}}. You can leave this screen.', {
            date: formatLocalDate(endsAt),
            time: formatOwnTime(endsAt),
          })}
        </Text>
      ) : (
        <MailWarning />
      )}
    </>
  );
}

// Shows only while there are imported families to invite, or an outcome to report.
export function InviteAll() {
  const { signInByCode: sendsMail } = usePractice();
  const { withAddress = 0, withoutAddress = 0 } = useUninvited().data ?? {};
  const mail = useMailInvitations();
  const mailing = useMailing();
  const isMailing = mailing?.waiting > 0;
  const print = usePrintedInvitations();
  const [toMail, toPrint] = sendsMail
    ? [withAddress, withoutAddress]
    : [0, withAddress + withoutAddress];
  const hasNews = isMailing || mail.result || print.result || print.isBatchLost;
  if (toMail + toPrint === 0 && !hasNews) return null;
  const printLabel = t('Print {{count, number}} invitations', {
    count: Math.min(toPrint, PRINTED_INVITATIONS),
    defaultValue_one: 'Print 1 invitation',
  });

  return (
    <Card title={t('Invite the imported families')}>
      <Text variant="quiet">
        {t('Not invited yet: {{families, number}}. You can already book for them.', {
          families: toMail + toPrint + (mailing?.waiting ?? 0),
        })}
      </Text>
      {mail.result ? <Mailed result={mail.result} /> : null}
      {isMailing ? <Progress {...mailing} /> : null}
      {toMail > 0 ? (
        <Button
          icon="mail"
          label={t('Email {{count, number}} invitations', {
            count: toMail,
            defaultValue_one: 'Email 1 invitation',
          })}
          busy={mail.busy}
          onPress={async () => (await askToMail(toMail)) && mail.run()}
        />
      ) : null}
      {toPrint > 0 || print.isBatchLost ? (
        <Button
          variant="secondary"
          icon="print"
          label={print.isBatchLost ? t('Try printing again') : printLabel}
          busy={print.busy}
          onPress={() => print.run()}
        />
      ) : null}
      {print.result?.length > 0 ? (
        <Notice
          message={t(
            'Check the printed slips before you continue. Their codes are not shown again.',
          )}>
          <Button
            variant="link"
            label={t('Print them again')}
            onPress={print.printAgain}
            className="-ml-2 self-start"
          />
        </Notice>
      ) : null}
    </Card>
  );
}
