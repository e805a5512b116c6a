import { useState } from 'react';
import { TurboModuleRegistry, View } from 'react-native';
import { Button, TextField } from '../common';

// Importing react-native-pdf in a build without its native code is fatal, even inside a `try`.
const loadPdf = () =>
  TurboModuleRegistry.get('ReactNativeBlobUtil') ? require('react-native-pdf').default : null;

function PasswordPrompt({ wasWrong, onEnter }) {
  const [typed, setTyped] = useState('');
  return (
    <View className="gap-4 p-5">
      <TextField
        kind="password"
        label="This PDF's password"
        autoComplete="off"
        value={typed}
        onChange={setTyped}
        error={wasWrong ? 'That password does not open it.' : undefined}
      />
      <Button label="Open" onPress={() => onEnter(typed)} />
    </View>
  );
}

// `uri` is on the device: the library's own download trusts any certificate and leaves a copy.
export function PdfDocument({ uri, fallback }) {
  const [{ password = '', problem }, setAttempt] = useState({});
  const Pdf = loadPdf();

  if (problem?.message.includes('Password')) {
    return (
      <PasswordPrompt
        wasWrong={password !== ''}
        onEnter={typed => setAttempt({ password: typed })}
      />
    );
  }
  if (!Pdf || problem) return fallback;
  return (
    <Pdf
      source={{ uri }}
      password={password}
      fitPolicy={0}
      maxScale={6}
      onError={error => setAttempt({ password, problem: error })}
      style={{ flex: 1 }}
    />
  );
}
