import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_ATTACHMENTS } from '../../../../rules/limits.js';
import { useAppearance } from '../../context/AppearanceContext';
import { stepKey } from '../../hooks/messages/stepKey';
import { useComposer } from '../../hooks/messages/useComposer';
import { useReplyStep } from '../../hooks/messages/useReplyStep';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { Button, ErrorNotice, IconButton, Text } from '../common';
import { FilePicker } from '../files/FilePicker';
import { FileStrip } from '../files/FileStrip';
import { composerInput, stepShortcut } from './composerInput';

function ReplyStep({ step: { hint, run, ...button } }) {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Text variant="caption" className="shrink">
        {[hint, stepShortcut()].filter(Boolean).join(' ')}
      </Text>
      <Button pill variant="secondary" onPress={run} {...button} />
    </View>
  );
}

export function Composer({ conversation, onMoveOn }) {
  const { colors } = useAppearance();
  const composer = useComposer(conversation);
  const { text, files, send, problem } = composer;
  const step = useReplyStep(conversation, composer, onMoveOn);
  const [picking, setPicking] = useState(false);
  const input = useRef(null);

  function type(typed) {
    stepKey.typed();
    composer.setText(typed);
  }

  function pickFiles() {
    if (files.length >= MAX_ATTACHMENTS) {
      return toast(
        t('You can send {{max}} files at a time. Send these first.', { max: MAX_ATTACHMENTS }),
        { tone: 'caution' },
      );
    }
    composer.beginPicking();
    setPicking(true);
  }

  function closePicker() {
    composer.endPicking();
    setPicking(false);
  }

  function sendAndGoOn() {
    send();
    if (text) input.current.focus();
  }

  return (
    <>
      <ErrorNotice error={problem ? { message: problem } : null} />
      {step ? <ReplyStep step={step} /> : null}
      <FileStrip
        oneLine
        files={files}
        title={t('To send about {{child}}', { child: conversation.child.fullName })}
        onRemove={composer.removeFile}
      />
      <View className="-mx-2 flex-row items-end gap-1.5">
        <IconButton
          icon="add-a-photo"
          label={t('Add a photo or PDF')}
          color="link"
          onPress={pickFiles}
        />
        <TextInput
          ref={input}
          multiline
          aria-label={t('Message')}
          placeholder={t('Message')}
          placeholderTextColor={colors.quiet}
          value={text}
          onChangeText={type}
          className="max-h-36 min-h-11 min-w-0 flex-1 rounded-3xl border border-edge bg-card px-4 py-[9px] font-normal text-base text-ink"
          {...composerInput(text, send, () => stepKey.press(step?.run ?? send))}
        />
        <IconButton
          icon="send"
          label={t('Send')}
          variant="main"
          disabled={!composer.canSend}
          onPress={sendAndGoOn}
        />
      </View>
      <FilePicker
        title={t('Add a photo or PDF')}
        visible={picking}
        onClose={closePicker}
        limit={MAX_ATTACHMENTS - files.length}
        onPicked={composer.addFiles}
      />
    </>
  );
}
