import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { Button } from './Button';
import { Card } from './Card';
import { ListRow } from './ListRow';

// An offer that either button puts away. `action` is { label, onPress }, where there is one.
export function Suggestion({ icon, title, message, action, onClose }) {
  function accept() {
    action.onPress();
    onClose();
  }

  return (
    <Card>
      <ListRow top icon={icon} title={title} subtitle={message} className="p-0" />
      <View className="flex-row flex-wrap gap-2">
        {action ? <Button pill variant="secondary" label={action.label} onPress={accept} /> : null}
        <Button
          pill
          variant={action ? 'link' : 'secondary'}
          label={action ? t('No thanks') : t('OK')}
          onPress={onClose}
        />
      </View>
    </Card>
  );
}
