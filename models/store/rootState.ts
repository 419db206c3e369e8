import type { PersistState } from 'redux-persist';

import type { calculatorsSlice } from './calculatorsSlice';
import type { customLedsSlice } from './customLedsSlice';
import type { designsSlice } from './designsSlice';
import type { graphSlice } from './graphSlice';
import type { progressSlice } from './progressSlice';
import type { settingsSlice } from './settingsSlice';
import type { storageStatusSlice } from './storageStatusSlice';

export type Persisted<State> = State & { _persist: PersistState };

export interface RootState {
  calculators: ReturnType<typeof calculatorsSlice.reducer>;
  graph: ReturnType<typeof graphSlice.reducer>;
  storageStatus: ReturnType<typeof storageStatusSlice.reducer>;
  designs: Persisted<ReturnType<typeof designsSlice.reducer>>;
  customLeds: Persisted<ReturnType<typeof customLedsSlice.reducer>>;
  progress: Persisted<ReturnType<typeof progressSlice.reducer>>;
  settings: Persisted<ReturnType<typeof settingsSlice.reducer>>;
}
