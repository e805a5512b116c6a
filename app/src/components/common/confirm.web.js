import { useEffect } from 'react';
import { create } from 'zustand';
import { t } from '../../utils/i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

const useQuestion = create(() => ({ question: null }));

function answer(yes) {
  useQuestion.getState().question?.resolve(yes);
  useQuestion.setState({ question: null });
}

// Alert.alert does nothing in a browser.
export function confirm(question) {
  answer(false);
  return new Promise(resolve => useQuestion.setState({ question: { ...question, resolve } }));
}

export function ConfirmHost() {
  const { question } = useQuestion();
  useEffect(() => () => answer(false), []);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = t('Cancel'), danger } = question;
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={danger ? 'danger' : 'main'}
        onPress={() => answer(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
    </>
  );
  return (
    <Sheet title={title} onClose={() => answer(false)} footer={buttons}>
      {message ? <Text>{message}</Text> : null}
    </Sheet>
  );
}
