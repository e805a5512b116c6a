import { useNavigation } from '@react-navigation/native';
import { t } from '../../utils/i18n';
import { ListRow } from '../common';

// The practice's list may not have had a child's sex.
export function MissingSexPrompt({ family }) {
  const navigation = useNavigation();
  const child = family.find(({ sex }) => sex === null);
  if (!child) return null;
  return (
    <ListRow
      icon="edit"
      tone="note"
      title={t("Finish {{child}}'s profile", { child: child.fullName })}
      subtitle={t("The practice needs to know your child's sex.")}
      onPress={() => navigation.navigate('ChildProfile', { childId: child.id })}
      className="rounded-2xl bg-card"
    />
  );
}
