import { useWindowDimensions, View } from 'react-native';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { DoctorColumn } from './DoctorColumn';

const COLUMN_WIDTH = 330;
const MOST_COLUMNS = 4;
// The side rail and the gutters.
const BESIDE_COLUMNS = 248;

const isIdle = ({ worksToday, entries, expected }) =>
  !worksToday && entries.length + expected.length === 0;

// At desk width the columns share the screen's height, so that every doctor is in view.
export function DoctorColumns({ queues }) {
  const isWide = useDeskWidth();
  const room = Math.floor((useWindowDimensions().width - BESIDE_COLUMNS) / COLUMN_WIDTH);
  const most = isWide ? Math.min(Math.max(room, 2), MOST_COLUMNS) : 1;
  const rows = Math.ceil(queues.length / most);
  const columns = Math.min(most, Math.max(2, Math.ceil(queues.length / rows)));
  const cell = { width: `${100 / columns}%`, ...(isWide && { minHeight: 220 }) };
  return (
    <View className={`-m-1.5 flex-row flex-wrap ${isWide ? 'grow content-stretch' : ''}`}>
      {[...queues]
        .sort((one, other) => isIdle(one) - isIdle(other))
        .map(queue => (
          <View key={queue.doctorId} className="p-1.5" style={cell}>
            <DoctorColumn queue={queue} fills={isWide} hasColleagues={queues.length > 1} />
          </View>
        ))}
    </View>
  );
}
