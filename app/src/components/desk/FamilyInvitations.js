import { t } from '../../utils/i18n';
import { InviteSheet } from '../guardians/InviteSheet';

// Offers the family's own place: to one that never signed in, or to one that is locked out.
export function FamilyInviteSheet({ family, onClose }) {
  const { id: guardianId, fullName, email } = family;
  if (family.keptByDesk) {
    return (
      <InviteSheet
        title={t('Invite {{name}} to the app', { name: fullName })}
        intro={t(
          "With the code, and a child's name and date of birth, they get this family's children.",
        )}
        offer={{ guardianId, email }}
        onClose={onClose}
      />
    );
  }
  return (
    <InviteSheet
      title={t('Let {{name}} back in', { name: fullName })}
      intro={t(
        'For a family that can no longer sign in. Be sure who is asking: the code takes over the account. An admin approves it first.',
      )}
      offer={{ guardianId }}
      advice={t(
        'They choose "Forgot password?", and enter this code with a child\'s name and date of birth.',
      )}
      onClose={onClose}
    />
  );
}

// For a child whom the desk has put under a family that is on the app.
export const ChildInviteSheet = ({ family, child, onClose }) => (
  <InviteSheet
    title={t('Invite {{family}}', { family: family.fullName })}
    intro={t("{{child}} shows in the family's app once they accept. You can already book.", {
      child: child.fullName,
    })}
    offer={{ childIds: [child.id], email: family.email }}
    onClose={onClose}
  />
);
