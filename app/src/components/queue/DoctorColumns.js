import { useWindowDimensions, View } from 'react-native';
import { useHeldList } from '../../hooks/lists/useHeldList';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { DoctorColumn } from './DoctorColumn';

const COLUMN_WIDTH = 330;
const MOST_COLUMNS = 4;
// The side rail and the gutters.
const BESIDE_COLUMNS = 248;
// The header, the search and the gutters.
const ABOVE_COLUMNS = 150;
const LEAST_HEIGHT = 220;

const isIdle = ({ worksToday, entries, expected }) =>
  !worksToday && entries.length + expected.length === 0;

// At desk width the columns share the window's height, so that every doctor is in view. They do not
// stretch to the room that is left, or each toast would move the lower ones.
export function DoctorColumns({ queues, hold }) {
  const isWide = useDeskWidth();
  const { width, height } = useWindowDimensions();
  const { rows: doctors } = useHeldList(
    [...queues].sort((one, other) => isIdle(one) - isIdle(other)),
    { keyOf: queue => queue.doctorId, hold },
  );
  const room = Math.floor((width - BESIDE_COLUMNS) / COLUMN_WIDTH);
  const most = isWide ? Math.min(Math.max(room, 2), MOST_COLUMNS) : 1;
  const rows = Math.ceil(doctors.length / most);
  const columns = Math.min(most, Math.max(2, Math.ceil(doctors.length / rows)));
  const minHeight = Math.max(LEAST_HEIGHT, (height - ABOVE_COLUMNS) / rows);
  const cell = { width: `${100 / columns}%`, ...(isWide && { minHeight }) };
  return (
    <View className="-m-1.5 flex-row flex-wrap" {...hold.props}>
      {doctors.map(({ key, item: queue }) => (
        <View key={key} className="p-1.5" style={cell}>
          <DoctorColumn {...{ queue, hold }} fills={isWide} hasColleagues={doctors.length > 1} />
        </View>
      ))}
    </View>
  );
}
