import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useComposer } from '../../hooks/messages/useComposer';
import { ErrorNotice, IconButton, Text } from '../common';
import { FilePicker } from '../files/FilePicker';
import { LocalImage } from '../files/LocalImage';
import { composerInput } from './composerInput';

export function Composer({ conversation }) {
  const { colors } = useAppearance();
  const { text, setText, image, setImage, canSend, send, problem } = useComposer(conversation);
  const [picking, setPicking] = useState(false);
  const input = useRef(null);

  function sendAndGoOn() {
    send();
    if (text) input.current.focus();
  }

  return (
    <>
      <ErrorNotice error={problem ? { message: problem } : null} />
      {image ? (
        <View className="flex-row items-center gap-3">
          <LocalImage
            file={image}
            label="Chosen photo"
            className="h-16 w-16 overflow-hidden rounded-lg"
          />
          <Text variant="quiet" className="flex-1">
            Photo for {conversation.child.fullName}
          </Text>
          <IconButton
            icon="close"
            label="Remove photo"
            color="quiet"
            onPress={() => setImage(null)}
          />
        </View>
      ) : null}
      <View className="-mx-2 flex-row items-end gap-1.5">
        <IconButton
          icon="add-a-photo"
          label="Add a photo"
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
          onChangeText={setText}
          className="max-h-36 min-h-11 min-w-0 flex-1 rounded-3xl border border-edge bg-card px-4 py-[9px] font-normal text-base text-ink"
          {...composerInput(text, send)}
        />
        <IconButton
          icon="send"
          label="Send"
          variant="main"
          disabled={!canSend}
          onPress={sendAndGoOn}
        />
      </View>
      <FilePicker
        imagesOnly
        visible={picking}
        onClose={() => setPicking(false)}
        onPicked={setImage}
      />
    </>
  );
}
