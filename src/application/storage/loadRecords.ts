import type { AppContext } from '@/application/AppContext';
import { readRecords } from '@/data/readRecords';

export function loadRecords({ services, stores }: AppContext): void {
  stores.records.setState(readRecords(services.keyValueStorage));
}
