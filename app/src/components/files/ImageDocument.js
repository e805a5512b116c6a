import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { isTallPicture } from '../../../../rules/files.js';
import { Loading } from '../common';
import { TallImage } from './TallImage';
import { ZoomableImage } from './ZoomableImage';

export function ImageDocument({ uri, label }) {
  const [size, setSize] = useState(null);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setSize({ width, height }));
  }, [uri]);

  if (!size) return <Loading />;
  const Viewer = isTallPicture(size) ? TallImage : ZoomableImage;
  return <Viewer uri={uri} label={label} size={size} />;
}
