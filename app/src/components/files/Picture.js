import { Image, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '../common';

// The caller sets the size. Without a `label` it is hidden from screen readers. It ignores pointer
// events, because a browser drops a tap when the image replaces the placeholder under the finger.
export function Picture({ content: { uri, query }, label, fit = 'cover', className, style }) {
  const isMissing = query.isError || query.isPaused;
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      className={twMerge(
        'pointer-events-none items-center justify-center overflow-hidden bg-inset',
        className,
      )}
      style={style}>
      {uri ? (
        <Image source={{ uri }} resizeMode={fit} style={{ width: '100%', height: '100%' }} />
      ) : (
        <Icon name={isMissing ? 'image-not-supported' : 'image'} size={24} />
      )}
    </View>
  );
}
