import { Fragment } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../common';

const MOST_DRAWN = 4;

const Link = () => <View className="h-0.5 flex-1 bg-on-brand/40" />;

// The queue as a picture: the family, those ahead, and the doctor at the end.
export function QueueLine({ ahead }) {
  const drawn = ahead > MOST_DRAWN ? MOST_DRAWN - 1 : ahead;
  const stops = [...(drawn < ahead ? ['more-horiz'] : []), ...Array(drawn).fill('person')];
  return (
    <View aria-hidden className="flex-row items-center">
      <View className="rounded-full bg-on-brand px-3 py-1.5">
        <Text
          allowFontScaling={false}
          className="font-semibold text-[14px] leading-[20px] text-brand">
          You
        </Text>
      </View>
      {stops.map((icon, index) => (
        <Fragment key={index}>
          <Link />
          <View className="rounded-full bg-on-brand/20 p-[5px]">
            <Icon name={icon} size={18} color="on-brand" />
          </View>
        </Fragment>
      ))}
      <Link />
      <View className="rounded-full border-2 border-on-brand p-[6px]">
        <Icon name="medical-services" size={18} color="on-brand" />
      </View>
    </View>
  );
}
