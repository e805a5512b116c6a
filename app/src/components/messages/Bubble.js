import { View } from 'react-native';
import { Icon, Text } from '../common';

const variants = {
  theirs: {
    box: 'self-start rounded-bl-md bg-card',
    text: 'text-ink',
    note: 'text-quiet',
    icon: 'quiet',
  },
  ours: {
    box: 'self-end rounded-br-md bg-brand',
    text: 'text-on-brand',
    note: 'text-on-brand',
    icon: 'on-brand',
  },
  waiting: {
    box: 'self-end rounded-br-md bg-brand-tint',
    text: 'text-ink',
    note: 'text-link',
    icon: 'link',
  },
  stuck: {
    box: 'self-end rounded-br-md bg-bad-tint',
    text: 'text-ink',
    note: 'text-bad',
    icon: 'bad',
  },
};

export const PICTURE = 'h-48 w-56 max-w-full overflow-hidden rounded-xl bg-inset';

// `note` is the small print under the text, such as the time. `mark` is { label, icon }.
export function Bubble({ variant, attachment, body, note, mark }) {
  const { box, text, note: noteText, icon } = variants[variant];
  return (
    <View className={`max-w-[85%] shrink rounded-2xl p-1 ${box}`}>
      {attachment}
      <View className={`gap-0.5 px-2.5 py-1 ${attachment ? 'max-w-56' : ''}`}>
        {body ? (
          <Text selectable className={text}>
            {body}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap items-center justify-end gap-x-1">
          {note ? <Text className={`shrink text-xs ${noteText}`}>{note}</Text> : null}
          {mark ? <Icon name={mark.icon} size={14} color={icon} /> : null}
          {mark ? <Text className={`text-xs ${noteText}`}>{mark.label}</Text> : null}
        </View>
      </View>
    </View>
  );
}
