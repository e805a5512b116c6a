import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { PhoneLink, Text } from '../common';

// Each guardian of a visit or a thread, for the doctor and the desk.
export function GuardianContacts({ of: { guardians } }) {
  return guardians.map(({ id, fullName, phone, secondPhone }) => (
    <View key={id} className="max-w-full flex-row flex-wrap items-center gap-x-3">
      <Text variant="quiet" className="shrink">
        {phone || secondPhone ? fullName : t('{{name}}, no phone', { name: fullName })}
      </Text>
      <PhoneLink phone={phone} />
      <PhoneLink phone={secondPhone} />
    </View>
  ));
}
