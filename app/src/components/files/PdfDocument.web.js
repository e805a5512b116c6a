import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useShownPdf } from '../../hooks/files/useShownPdf';
import { t } from '../../utils/i18n';
import { EmptyState, Loading, Text } from '../common';
import { PdfPasswordPrompt } from './PdfPasswordPrompt';
import { ZoomControls } from './ZoomControls';

const SCROLLER = { position: 'absolute', inset: 0, overflow: 'auto' };

function Pages({ uri, label, password, onProblem }) {
  const container = useRef(null);
  const { shown, page } = useShownPdf(container, { uri, password, onProblem });
  const [scale, setScale] = useState(1);

  function zoom(factor) {
    shown.setScale(scale * factor);
    setScale(scale * factor);
  }

  return (
    <>
      <View className="flex-1 bg-inset">
        <div ref={container} role="document" aria-label={label} tabIndex={0} style={SCROLLER}>
          <div className="pdfViewer" />
        </div>
        {shown ? null : <Loading />}
      </View>
      {shown ? (
        <ZoomControls scale={scale} onZoom={zoom}>
          <Text variant="label">
            {t('Page {{page}} of {{total}}', { page, total: shown.pageCount })}
          </Text>
        </ZoomControls>
      ) : null}
    </>
  );
}

export function PdfDocument({ uri, label, fallback }) {
  const [password, setPassword] = useState('');
  const [problem, setProblem] = useState(null);

  function tryAgain(typed) {
    setPassword(typed);
    setProblem(null);
  }

  if (!problem) return <Pages uri={uri} label={label} password={password} onProblem={setProblem} />;
  if (problem.name === 'PasswordException') {
    return <PdfPasswordPrompt wasWrong={password !== ''} onEnter={tryAgain} />;
  }
  if (problem.name !== 'NetworkError') return fallback;
  const retry = { label: t('Try again'), icon: 'refresh', onPress: () => tryAgain(password) };
  const message = t('Showing this PDF needs a connection.');
  return <EmptyState icon="cloud-off" tone="caution" message={message} action={retry} />;
}
