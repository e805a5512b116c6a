import { queryKeys } from '../../services/queryKeys';
import { fetchDesk } from '../../services/queue';

export const deskQuery = { queryKey: queryKeys.queue.desk, queryFn: fetchDesk };
