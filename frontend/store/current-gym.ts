import { persistedStore } from './persisted';

/** The gym that the gym screens show, for someone who manages several. One that is not theirs is passed over. */
export const useChosenGym = persistedStore<{ gymId?: string }>('chosen-gym', {});
