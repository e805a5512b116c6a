import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import { reportShown } from '../../services/notices/notices';
import { useScreenInView } from '../useInView';

const LOOK_AGAIN_MS = 1000;

// Roughly what a screen's header and its footer take.
const EDGE = 80;

function whenInWindow(view, onInWindow) {
  view?.measureInWindow((_x, top, _width, height) => {
    const middle = top + height / 2;
    if (middle > EDGE && middle < Dimensions.get('window').height - EDGE) onInWindow();
  });
}

// Tells the server as soon as someone can see a notice. Pass `viewRef` where it can scroll away.
export function useReportShown(notice, viewRef) {
  const isInView = useScreenInView();

  useEffect(() => {
    if (!isInView || notice.seen) return;
    const report = () => reportShown(notice);
    const look = viewRef ? () => whenInWindow(viewRef.current, report) : report;
    look();
    const timer = setInterval(look, LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [isInView, notice, viewRef]);
}
