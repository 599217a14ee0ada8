import {createContext} from 'react';

/** `{openMarkDateSheet(unitKey), isPastDay}`, for the mark buttons of every card and row. */
export const MarkDateContext = createContext(null);
