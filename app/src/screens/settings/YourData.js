import { ChildAvatar } from '../../components/children/ChildAvatar';
import { Card, ListRow, QueryState, RowGroup, Screen, Text } from '../../components/common';
import { DownloadButton } from '../../components/settings/DownloadButton';
import { useChildren } from '../../hooks/children/useChildren';
import { t } from '../../utils/i18n';

const viewers = () => [
  {
    icon: 'people',
    title: t("Your child's other parents or guardians"),
    subtitle: t(
      'They see everything about the children you share, including what you write and upload. They see your name, but not your contact details.',
    ),
  },
  {
    icon: 'medical-services',
    title: t("Your child's doctors"),
    subtitle: t(
      'A doctor sees the profile and your contact details once you book or write, and the records once you book. Each sees only their own conversation, which a covering doctor shares while they are away.',
    ),
  },
  {
    icon: 'support-agent',
    title: t('The front desk'),
    subtitle: t(
      'Names, birth dates, your contact details, visits with their reason, and what you write to the desk. Never records, or what you write to a doctor.',
    ),
  },
  {
    icon: 'admin-panel-settings',
    title: t('Admins and other families'),
    subtitle: t(
      "An admin who is asked to approve a change sees the parents or guardians and a child's initials. Other families in line see only how many are ahead.",
    ),
  },
];

export default function YourData({ navigation }) {
  const children = useChildren();
  return (
    <Screen title={t('Your data')}>
      <Card title={t('A copy to keep')}>
        <Text variant="quiet">
          {t(
            "One zip file with your details and each child's profile, visits, records, messages and files.",
          )}
        </Text>
        <DownloadButton />
      </Card>
      <QueryState query={children}>
        {all =>
          all.length === 0 ? null : (
            <RowGroup title={t('Who opened the chart')}>
              {all.map(child => (
                <ListRow
                  key={child.id}
                  left={<ChildAvatar child={child} size={36} />}
                  title={child.fullName}
                  onPress={() => navigation.navigate('ChartOpenings', { childId: child.id })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
      <RowGroup title={t('Who can see what')}>
        {viewers().map(viewer => (
          <ListRow key={viewer.title} top {...viewer} />
        ))}
      </RowGroup>
    </Screen>
  );
}
