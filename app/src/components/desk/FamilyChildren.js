import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { ChildIdentity } from '../children/ChildIdentity';
import { Button, Card, IconButton, StatusPill, Text } from '../common';

function ChildRow({ child, guardianId, onOpen }) {
  const navigation = useNavigation();
  const name = child.fullName;
  const pill = (label, spokenLabel, onPress, variant = 'secondary') => (
    <Button pill {...{ label, variant, onPress }} aria-label={spokenLabel} className="grow" />
  );
  const book = () => navigation.navigate('BookAppointment', { guardianId, childId: child.id });
  return (
    <View className="flex-row flex-wrap items-center gap-2 border-t border-line pt-3">
      <ChildIdentity child={child} className="shrink grow-[9] basis-56">
        {child.awaitsInvitation ? (
          <StatusPill label={t("Not in the family's app yet")} tone="caution" className="mt-1" />
        ) : null}
      </ChildIdentity>
      <View className="max-w-full grow flex-row flex-wrap gap-2">
        {pill(
          t('Book', { context: 'verb' }),
          t('Book for {{child}}', { child: name }),
          book,
          'main',
        )}
        {pill(t('Walk-in'), t('Walk-in for {{child}}', { child: name }), () =>
          onOpen('walk-in', child),
        )}
        {child.awaitsInvitation
          ? pill(t('Invite'), t('Invite for {{child}}', { child: name }), () =>
              onOpen('invite-to-child', child),
            )
          : null}
        <IconButton
          icon="more-vert"
          color="quiet"
          label={t('More for {{child}}', { child: child.fullName })}
          onPress={() => onOpen('child-menu', child)}
        />
      </View>
    </View>
  );
}

// `onOpen(name, child)` opens one of the family's sheets.
export function FamilyChildren({ family, onOpen }) {
  const add = (
    <Button variant="link" icon="add" label={t('Add a child')} onPress={() => onOpen('child')} />
  );
  return (
    <Card title={t('Children')} action={add}>
      {family.children.length === 0 ? (
        <Text variant="quiet">{t('Add a child to book a visit.')}</Text>
      ) : null}
      {family.children.map(child => (
        <ChildRow key={child.id} child={child} guardianId={family.id} onOpen={onOpen} />
      ))}
    </Card>
  );
}
