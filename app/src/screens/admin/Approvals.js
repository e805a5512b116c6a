import { View } from 'react-native';
import { MAX_APPROVALS_AT_ONCE } from '../../../../rules/schemas/invitations.js';
import { Button, Card, confirm, EmptyState, Notice, Screen, Text } from '../../components/common';
import { HeldPagedList } from '../../components/lists/HeldPagedList';
import { useApprovals, useApprove, useDecline } from '../../hooks/admin/useApprovals';
import { formatLocalDate } from '../../utils/dates';
import { t } from '../../utils/i18n';

function RequestCard({ request, approve }) {
  const { id, summary, warnings, requestedByName, createdAt } = request;
  const [headline, ...effects] = request.lines;
  const date = formatLocalDate(createdAt);
  const decline = useDecline();
  const refusal = approve.result?.refused.find(refused => refused.id === id);
  return (
    <Card>
      <Text variant="strong">{headline}</Text>
      {effects.map(effect => (
        <Text key={effect}>{effect}</Text>
      ))}
      {warnings.length > 0 ? <Notice tone="caution" message={warnings.join('\n')} /> : null}
      {refusal ? <Notice tone="bad" message={refusal.message} /> : null}
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Text variant="quiet" className="shrink grow basis-64">
          {requestedByName
            ? t('Asked by {{name}} on {{date}}.', { name: requestedByName, date })
            : t('Asked by the front desk on {{date}}.', { date })}
        </Text>
        <Button
          pill
          variant="danger"
          label={t('Decline')}
          aria-label={t('Decline: {{summary}}', { summary })}
          busy={decline.busy}
          onPress={() => decline.run(id)}
        />
        <Button
          pill
          variant="secondary"
          label={t('Approve')}
          aria-label={t('Approve: {{summary}}', { summary })}
          busy={approve.busy && approve.input.includes(id)}
          onPress={() => approve.run([id])}
        />
      </View>
    </Card>
  );
}

export default function Approvals() {
  const requests = useApprovals();
  const approve = useApprove();
  // Only those listed: one that arrives while the question is open has not been read.
  const ids = (requests.data ?? []).slice(0, MAX_APPROVALS_AT_ONCE).map(({ id }) => id);

  async function approveListed() {
    const isSure = await confirm({
      title: t('Approve these {{number, number}} requests?', { number: ids.length }),
      message: t("Each one changes who can read a child's chart, and is logged under your name."),
      confirmLabel: t('Approve them'),
    });
    if (isSure) approve.run(ids);
  }

  const approveAll = (
    <Button
      label={t('Approve all {{number, number}}', { number: ids.length })}
      busy={approve.busy}
      onPress={approveListed}
    />
  );
  return (
    <Screen
      title={t('Approvals')}
      subtitle={t('Requests from the front desk')}
      scroll={false}
      footer={ids.length > 1 && approveAll}>
      <HeldPagedList
        query={requests}
        renderItem={request => <RequestCard {...{ request, approve }} />}
        empty={<EmptyState icon="verified-user" message={t('Nothing needs your approval.')} />}
      />
    </Screen>
  );
}
