import { Image, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '../common';

// The caller sizes it. Without a `label` it is decoration, as inside a button that has a name.
// It lets touches through: a browser drops a tap that began on the placeholder if the picture comes.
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
