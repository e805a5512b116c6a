import { View } from 'react-native';
import { formatPhone } from '../../../../rules/phone.js';
import { SEX_LABELS } from '../../utils/childDisplay';
import { formatDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Allergies } from '../children/Allergies';
import { Text } from '../common';

const line = (...parts) => parts.filter(Boolean).join(' · ');

function GuardianLine({ guardian, isMain }) {
  const { fullName: name, email, phones, homeAddress, language } = guardian;
  const title = isMain ? t('{{name}} (main)', { name }) : name;
  return (
    <Text className="text-sm">
      {line(title, email, ...phones.map(formatPhone), homeAddress, language?.toUpperCase())}
    </Text>
  );
}

// One child of a file, as they will be saved.
export function ImportedChild({ child, isNew }) {
  const { row, childName, dateOfBirth, sex, chartNumber, guardians, pharmacy } = child;
  return (
    <View className="gap-1 px-4 py-3">
      <Text variant="strong">{childName}</Text>
      <Text variant="quiet">
        {line(
          t('Row {{row}}', { row }),
          t('Born {{date}}', { date: formatDate(dateOfBirth) }),
          sex ? t(SEX_LABELS[sex]) : isNew && t('Sex not recorded'),
          chartNumber && t('Chart {{chartNumber}}', { chartNumber }),
        )}
      </Text>
      {guardians.map((guardian, index) => (
        <GuardianLine
          key={index}
          guardian={guardian}
          isMain={index === 0 && guardians.length > 1}
        />
      ))}
      {isNew && pharmacy ? (
        <Text className="text-sm">{t('Pharmacy: {{pharmacy}}', { pharmacy })}</Text>
      ) : null}
      {isNew ? <Allergies child={child} /> : null}
    </View>
  );
}
