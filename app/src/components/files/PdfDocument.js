import { useState } from 'react';
import { TurboModuleRegistry } from 'react-native';
import { PdfPasswordPrompt } from './PdfPasswordPrompt';

// Importing react-native-pdf in a build without its native code is fatal, even inside a `try`.
const loadPdf = () =>
  TurboModuleRegistry.get('ReactNativeBlobUtil') ? require('react-native-pdf').default : null;

// `uri` is on the device: the library's own download trusts any certificate and leaves a copy.
export function PdfDocument({ uri, fallback }) {
  const [{ password = '', problem }, setAttempt] = useState({});
  const Pdf = loadPdf();

  if (problem?.message.includes('Password')) {
    return (
      <PdfPasswordPrompt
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
