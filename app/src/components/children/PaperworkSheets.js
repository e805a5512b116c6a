import { View } from 'react-native';
import { useChildren } from '../../hooks/children/useChildren';
import { usePaperworkForm } from '../../hooks/children/usePaperworkForm';
import { useAccess } from '../../hooks/guardians/useAccess';
import { t } from '../../utils/i18n';
import { QueryState, Sheet, Text } from '../common';
import { FileStrip } from '../files/FileStrip';
import { FormSheet } from '../inputs';
import { PaperworkFields } from './PaperworkFields';

function Detail({ label, text, files }) {
  return (
    <View>
      <Text variant="quiet">{label}</Text>
      {files ? (
        <FileStrip files={files} title={t('Insurance card')} />
      ) : (
        <Text selectable>{text}</Text>
      )}
    </View>
  );
}

function labelOf({ pharmacy, guardianName: name }) {
  if (pharmacy)
    return name ? t('Pharmacy, from {{name}}', { name }) : t('Pharmacy, from the front desk');
  return name
    ? t('Insurance card, from {{name}}', { name })
    : t('Insurance card, from the front desk');
}

const Entries = ({ entries }) =>
  entries.map((entry, index) => (
    <Detail key={index} label={labelOf(entry)} text={entry.pharmacy} files={entry.insuranceCard} />
  ));

// For a doctor, who only reads these.
export function PaperworkSheet({ child, onClose }) {
  const access = useAccess(child.id);
  return (
    <Sheet title={t('Pharmacy, insurance and address')} onClose={onClose}>
      <Entries entries={child.paperwork} />
      {child.paperwork.length === 0 ? (
        <Text variant="quiet">
          {t('The family has not added a pharmacy or an insurance card.')}
        </Text>
      ) : null}
      <QueryState query={access}>
        {({ items }) =>
          items.map(({ id, fullName: name, homeAddress }) => (
            <Detail
              key={id}
              label={t("{{name}}'s home address", { name })}
              text={homeAddress ?? t('Not recorded')}
            />
          ))
        }
      </QueryState>
    </Sheet>
  );
}

// For the desk: what the family entered, above the practice's own entries.
export function DeskPaperworkSheet({ child, onClose }) {
  const form = usePaperworkForm(child, onClose);
  const siblings = useChildren(child.guardianId).data?.filter(({ id }) => id !== child.id) ?? [];
  return (
    <FormSheet
      title={t('Pharmacy and insurance for {{child}}', { child: child.fullName })}
      {...{ form, onClose }}>
      <Entries entries={child.paperwork.filter(entry => entry.guardianId)} />
      <Text variant="heading">{t('Added by the front desk')}</Text>
      <PaperworkFields control={form.control} siblings={siblings} />
    </FormSheet>
  );
}
