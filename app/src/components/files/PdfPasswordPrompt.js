import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { Button } from '../common';
import { TextField } from '../inputs';

export function PdfPasswordPrompt({ wasWrong, onEnter }) {
  const [typed, setTyped] = useState('');
  return (
    <View className="w-full max-w-lg gap-4 self-center p-5">
      <TextField
        kind="password"
        label={t("This PDF's password")}
        autoComplete="off"
        value={typed}
        onChange={setTyped}
        error={wasWrong ? t('That password does not open it.') : undefined}
      />
      <Button label={t('Open', { context: 'verb' })} onPress={() => onEnter(typed)} />
    </View>
  );
}
