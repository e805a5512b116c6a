import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { PDF } from '../../../../rules/files.js';
import { useAppearance } from '../../context/AppearanceContext';
import { useComposer } from '../../hooks/messages/useComposer';
import { useReplyStep } from '../../hooks/messages/useReplyStep';
import { Button, ErrorNotice, IconButton, IconCircle, Text } from '../common';
import { FilePicker } from '../files/FilePicker';
import { LocalImage } from '../files/LocalImage';
import { composerInput, stepShortcut } from './composerInput';

function ChosenAttachment({ file, childName, onRemove }) {
  const isPdf = file.mime === PDF;
  return (
    <View className="flex-row items-center gap-3">
      {isPdf ? (
        <IconCircle name="picture-as-pdf" />
      ) : (
        <LocalImage
          file={file}
          label="Chosen photo"
          className="h-16 w-16 overflow-hidden rounded-lg"
        />
      )}
      <Text variant="quiet" numberOfLines={2} className="flex-1">
        {isPdf ? (file.name ?? 'PDF') : `Photo for ${childName}`}
      </Text>
      <IconButton
        icon="close"
        label={isPdf ? 'Remove PDF' : 'Remove photo'}
        color="quiet"
        onPress={onRemove}
      />
    </View>
  );
}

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
  const { text, file, send, problem } = composer;
  const step = useReplyStep(conversation, composer, onMoveOn);
  const [picking, setPicking] = useState(false);
  const input = useRef(null);

  function sendAndGoOn() {
    send();
    if (text) input.current.focus();
  }

  return (
    <>
      <ErrorNotice error={problem ? { message: problem } : null} />
      {step ? <ReplyStep step={step} /> : null}
      {file ? (
        <ChosenAttachment
          file={file}
          childName={conversation.child.fullName}
          onRemove={composer.removeFile}
        />
      ) : null}
      <View className="-mx-2 flex-row items-end gap-1.5">
        <IconButton
          icon="add-a-photo"
          label="Add a photo or PDF"
          color="link"
          onPress={() => setPicking(true)}
        />
        <TextInput
          ref={input}
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.quiet}
          value={text}
          onChangeText={composer.setText}
          className="max-h-36 min-h-11 min-w-0 flex-1 rounded-3xl border border-edge bg-card px-4 py-[9px] font-normal text-base text-ink"
          {...composerInput(text, send, step?.run)}
        />
        <IconButton
          icon="send"
          label="Send"
          variant="main"
          disabled={!composer.canSend}
          onPress={sendAndGoOn}
        />
      </View>
      <FilePicker
        title="Add a photo or PDF"
        visible={picking}
        onClose={() => setPicking(false)}
        onPicked={composer.chooseFile}
      />
    </>
  );
}
